import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { LOGO } from '../logoPaths';
import { useColors } from '../theme';
import type { ColorName } from '../tokens';

export function Logo({
  size,
  color = 'textPrimary',
}: {
  size: number;
  color?: ColorName;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G fill="none" strokeWidth={LOGO.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          <Path d={LOGO.mountainPath} stroke={colors[color]} />
          <Path d={LOGO.trackPath} stroke={colors.inverseAccent} />
        </G>
      </Svg>
    </View>
  );
}
