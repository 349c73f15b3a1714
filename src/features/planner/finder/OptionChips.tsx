import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DIFFICULTIES } from '@core/area/types';
import type { RouteOptions } from '@core/plannedRoute/search';
import { SelectDialog } from '@features/common/dialogs/SelectDialog';
import { AppText } from '@ui/components/AppText';
import { Icon, type IconName } from '@ui/components/Icon';
import { Row } from '@ui/components/Layout';
import { Touchable, type TouchableProps } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { radii, spacing, touchTargets } from '@ui/tokens';

function Chip({
  label,
  icon,
  ...touchableProps
}: TouchableProps & { label: string; icon: IconName }): ReactNode {
  return (
    <Touchable
      {...touchableProps}
      hitSlop={spacing.xs}
      style={[styles.chip, { backgroundColor: useColors().surfaceVariant }]}
    >
      <Icon name={icon} size={20} color="secondary" />
      <AppText variant="secondaryStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface OptionChipsProps {
  options: RouteOptions;
  onChange: (changes: Partial<RouteOptions>) => void;
}

export function OptionChips({ options, onChange }: OptionChipsProps): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Row gap="sm" align="stretch">
      <Chip
        label={t('planner.options.maxDifficultyValue', {
          difficulty: t(`feature.difficulty.${options.maxDifficulty}`),
        })}
        icon="tune-variant"
        onPress={() => setIsDialogOpen(true)}
      />
      <Chip
        role="checkbox"
        aria-checked={options.avoidDragLifts}
        label={t('planner.options.avoidDragLifts')}
        icon={options.avoidDragLifts ? 'checkbox-marked' : 'checkbox-blank-outline'}
        onPress={() => onChange({ avoidDragLifts: !options.avoidDragLifts })}
      />
      {isDialogOpen && (
        <SelectDialog
          label={t('planner.options.maxDifficulty')}
          options={DIFFICULTIES.map((value) => ({
            value,
            label: t(`feature.difficulty.${value}`),
          }))}
          value={options.maxDifficulty}
          onChange={(maxDifficulty) => onChange({ maxDifficulty })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: touchTargets.standard - 2 * spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
