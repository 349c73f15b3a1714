import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MenuDialog } from '@features/common/dialogs/MenuDialog';
import { getFeatureName } from '@features/common/featureLabels';
import { AppText } from '@ui/components/AppText';
import { ListCard } from '@ui/components/Card';
import { Icon, type IconName } from '@ui/components/Icon';
import { Touchable } from '@ui/components/Touchable';
import { spacing, touchTargets } from '@ui/tokens';

import type { Planner } from '../usePlanner';
import { DestinationDialog } from './DestinationDialog';

interface EndpointFieldProps {
  label: string;
  value: string | null;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

function EndpointField({
  label,
  value,
  placeholder,
  icon,
  onPress,
}: EndpointFieldProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={styles.field}
    >
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={value ? 'bodyStrong' : 'body'}
        color={value ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        style={styles.value}
      >
        {value ?? placeholder}
      </AppText>
      <Icon name={icon} size={22} color="textSecondary" />
    </Touchable>
  );
}

export function EndpointFields({ planner }: { planner: Planner }): ReactNode {
  const { t } = useTranslation();
  const { start, destination, selectDestination } = planner.finder;
  const [dialog, setDialog] = useState<'start' | 'destination' | null>(null);
  const sourceLabels = { skier: t('planner.find.myPosition'), map: t('planner.find.mapPoint') };
  return (
    <>
      <ListCard>
        <EndpointField
          label={t('planner.find.from')}
          value={start.position && sourceLabels[start.source]}
          placeholder={t('planner.find.chooseStart')}
          icon="chevron-down"
          onPress={() => setDialog('start')}
        />
        <EndpointField
          label={t('planner.find.to')}
          value={destination && getFeatureName(destination.properties, t)}
          placeholder={t('planner.find.chooseDestination')}
          icon="magnify"
          onPress={() => setDialog('destination')}
        />
      </ListCard>
      {dialog === 'start' && (
        <MenuDialog
          title={t('planner.find.chooseStart')}
          items={[
            {
              icon: 'crosshairs-gps',
              label: sourceLabels.skier,
              onPress: start.selectSkierPosition,
            },
            {
              icon: 'gesture-tap',
              label: sourceLabels.map,
              onPress: () => start.selectMapPosition(null),
            },
          ]}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'destination' && (
        <DestinationDialog
          features={planner.features}
          convention={planner.area.difficultyConvention}
          start={start.position}
          onSelect={selectDestination}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTargets.standard,
  },
  label: { minWidth: 40 },
  value: { flex: 1 },
});
