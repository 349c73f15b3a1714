import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { useColors } from '../theme';
import { fontFamilies, radii, spacing, touchTargets, typography } from '../tokens';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

/** A bare input that fills the row of a field. */
export const TEXT_INPUT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: touchTargets.standard,
  fontFamily: fontFamilies.regular,
  fontSize: typography.body.fontSize,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
  /** A unit after the value. */
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.secondary : colors.outline;
  return (
    <Column gap="xs">
      <AppText variant="secondaryStrong">{label}</AppText>
      <Row
        gap="sm"
        style={[
          styles.field,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : validBorderColor },
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[TEXT_INPUT_STYLE, { color: colors.textPrimary }, style]}
          {...inputProps}
        />
        {suffix ? <AppText color="textSecondary">{suffix}</AppText> : null}
      </Row>
      {error ? (
        <AppText role="alert" variant="secondary" color="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 2, borderRadius: radii.sm, paddingHorizontal: spacing.md },
});
