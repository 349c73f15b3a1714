import type { ReactNode } from 'react';

import type { OfflinePack } from '@core/offlinePack/types';
import { IconThumbnail } from '@features/common/IconThumbnail';
import { LineThumbnail } from '@ui/components/LineThumbnail';
import { getPisteColor } from '@ui/pisteColor';
import { mapColors } from '@ui/tokens';

export function PackThumbnail({ pack: { area, thumbnail } }: { pack: OfflinePack }): ReactNode {
  if (thumbnail.length === 0) {
    return <IconThumbnail icon="map-outline" />;
  }
  const lines = thumbnail.map(({ coordinates, difficulty, isLift }) => ({
    coordinates,
    color: isLift
      ? mapColors.lift
      : getPisteColor({ difficulty, isUngroomed: false }, area.difficultyConvention),
  }));
  return <LineThumbnail lines={lines} backgroundColor={mapColors.background} />;
}
