import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@ui/components/AppText';
import { Column, Row } from '@ui/components/Layout';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

import type { DevSettings, DevSettingsStore } from '../devSettings';

export interface PanelProps {
  devSettings: DevSettingsStore;
}

interface SettingChoiceProps<Key extends keyof DevSettings> extends PanelProps {
  label: string;
  settingKey: Key;
  values: readonly DevSettings[Key][];
  formatValue?: (value: DevSettings[Key]) => string;
}

export const BOOLEAN_VALUES = [true, false];

/** `true` becomes `on`, and `noPlans` becomes `no plans`. */
export function formatSettingValue(value: unknown): string {
  if (typeof value === 'boolean') {
    return value ? 'on' : 'off';
  }
  return String(value).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

export function SettingChoice<Key extends keyof DevSettings>({
  devSettings,
  label,
  settingKey,
  values,
  formatValue = formatSettingValue,
}: SettingChoiceProps<Key>): ReactNode {
  const colors = useColors();
  const selectedValue = useStore(devSettings, (settings) => settings[settingKey]);
  return (
    <Column gap="xs">
      <AppText variant="secondaryStrong">{label}</AppText>
      <Row role="radiogroup" aria-label={label} gap="xs" style={styles.options}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
          return (
            <Touchable
              key={formatValue(value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => devSettings.setState({ [settingKey]: value })}
              style={[styles.option, { backgroundColor }]}
            >
              <AppText variant="secondary" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {formatValue(value)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { flexWrap: 'wrap' },
  option: { minWidth: 48, alignItems: 'center', padding: spacing.md, borderRadius: radii.sm },
});
