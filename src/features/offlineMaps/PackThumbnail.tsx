import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { OfflinePack } from '@core/offlinePack/types';
import { Icon } from '@ui/components/Icon';
import { Column } from '@ui/components/Layout';
import { LineThumbnail } from '@ui/components/LineThumbnail';
import { getPisteColor } from '@ui/pisteColor';
import { useColors } from '@ui/theme';
import { mapColors, radii } from '@ui/tokens';

const SIZE = 56;

export function PackThumbnail({ pack: { area, thumbnail } }: { pack: OfflinePack }): ReactNode {
  const backgroundColor = useColors().surfaceVariant;
  if (thumbnail.length === 0) {
    return (
      <Column align="center" justify="center" style={[styles.placeholder, { backgroundColor }]}>
        <Icon name="map-outline" color="textSecondary" />
      </Column>
    );
  }
  const lines = thumbnail.map(({ coordinates, difficulty, isLift }) => ({
    coordinates,
    color: isLift
      ? mapColors.lift
      : getPisteColor({ difficulty, isUngroomed: false }, area.difficultyConvention),
  }));
  return <LineThumbnail lines={lines} size={SIZE} backgroundColor={mapColors.background} />;
}

const styles = StyleSheet.create({
  placeholder: { width: SIZE, height: SIZE, borderRadius: radii.sm },
});
