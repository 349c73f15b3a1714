import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Icon } from '@ui/components/Icon';
import { IconButton } from '@ui/components/IconButton';
import { Row } from '@ui/components/Layout';
import { TEXT_INPUT_STYLE } from '@ui/components/TextField';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

/** The server's limit for `query`. */
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row
      gap="sm"
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.secondary }]}
    >
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        autoFocus
        role="searchbox"
        aria-label={t('areaSearch.label')}
        placeholder={t('areaSearch.label')}
        placeholderTextColor={colors.textSecondary}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={onChangeText}
        style={[TEXT_INPUT_STYLE, { color: colors.textPrimary }]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('areaSearch.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
