import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import type { SelectionProps } from '@ui/components/SegmentedControl';
import { Touchable } from '@ui/components/Touchable';
import { spacing, touchTargets } from '@ui/tokens';

import { Dialog } from './Dialog';

export function SelectDialog<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectionProps<Value> & { onClose: () => void }): ReactNode {
  return (
    <Dialog title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              style={styles.option}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            >
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'secondary' : 'textSecondary'}
              />
              <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.primary,
  },
  label: { flex: 1 },
});
