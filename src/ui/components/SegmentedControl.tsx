import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../theme';
import { radii, shadows, spacing, touchTargets } from '../tokens';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value> {
  /** Names the group of options. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.group, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.selectedSegment, boxShadow: shadows.segment },
            ]}
          >
            <AppText
              variant={isSelected ? 'secondaryStrong' : 'secondary'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap', padding: spacing.xs, borderRadius: radii.lg },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchTargets.standard - 2 * spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg - spacing.xs,
  },
});
