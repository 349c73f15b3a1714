import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SkiArea } from '@core/area/types';
import { EmergencyButton } from '@features/emergency/EmergencyButton';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { IconButton } from '@ui/components/IconButton';
import { Column } from '@ui/components/Layout';
import { Touchable } from '@ui/components/Touchable';
import { useColors, useIsCompact } from '@ui/theme';
import { radii, shadows, spacing, touchTargets } from '@ui/tokens';

import { LayerButton } from './layers/LayerButton';

function SearchButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => router.navigate('/search')}
      style={[styles.searchButton, { backgroundColor: useColors().inverseSurface }]}
    >
      <Icon name="magnify" color="onInverse" />
      <AppText color="onInverse" numberOfLines={1} style={styles.searchLabel}>
        {t('areaSearch.label')}
      </AppText>
    </Touchable>
  );
}

interface MapControlsProps {
  area: SkiArea | null;
  onLocate: () => void;
}

export function MapControls({ area, onLocate }: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <>
      <SearchButton />
      <Column gap="sm">
        <IconButton
          variant="map"
          icon="crosshairs-gps"
          label={t('map.locate')}
          onPress={onLocate}
        />
        <LayerButton convention={area?.difficultyConvention ?? 'europe'} />
        {!isCompact && <EmergencyButton />}
      </Column>
      {/* The taller sheet of a compact layout would cover a third button in the column. */}
      {isCompact && (
        <View style={styles.belowSearchButton}>
          <EmergencyButton />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: touchTargets.standard,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.control,
  },
  searchLabel: { flex: 1 },
  belowSearchButton: { position: 'absolute', left: spacing.lg, bottom: 0 },
});
