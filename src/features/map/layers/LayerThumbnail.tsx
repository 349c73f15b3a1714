import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { illustrationColors, lightColors, mapColors, pisteColors } from '@ui/tokens';

export type LayerName = 'standard' | 'satellite';

const WIDTH = 170;
const HEIGHT = 76;

const TERRAIN_COLORS: Record<LayerName, readonly [string, string, string]> = {
  standard: [lightColors.background, mapColors.background, lightColors.outline],
  satellite: illustrationColors.ridges,
};

const PISTES = [
  { color: pisteColors.blue, path: 'M84 12C56 16 70 34 48 42S50 62 74 66' },
  { color: pisteColors.red, path: 'M84 12C104 24 84 34 104 44S96 62 74 66' },
];

export function LayerThumbnail({ layer }: { layer: LayerName }): ReactNode {
  const [summitColor, slopeColor, valleyColor] = TERRAIN_COLORS[layer];
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={WIDTH} height={HEIGHT} fill={summitColor} />
      <Path d="M0 8C30 4 40 34 80 30S130 6 170 18V76H0Z" fill={slopeColor} />
      <Path d="M0 40C26 36 36 62 80 56S136 34 170 46V76H0Z" fill={valleyColor} />
      {PISTES.map(({ color, path }) => (
        <G key={color} fill="none" strokeLinecap="round">
          <Path d={path} stroke={mapColors.casing} strokeWidth={6} />
          <Path d={path} stroke={color} strokeWidth={3} />
        </G>
      ))}
    </Svg>
  );
}
