import { range } from 'd3-array';
import { curveBasisClosed, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../theme';
import type { ColorName } from '../tokens';

const SUMMIT = { x: 300, y: 70 };
const CONTOUR_COUNT = 17;

function createContour(index: number): string | null {
  const vertices = range(0, 2 * Math.PI - 0.01, Math.PI / 14).map((angle): [number, number] => {
    const distortion =
      0.16 * Math.sin(3 * angle + index * 0.22) + 0.09 * Math.sin(5 * angle - index * 0.3);
    const radius = (12 + index * 11 + index ** 2 * 0.35) * (1 + distortion);
    return [SUMMIT.x + 1.25 * radius * Math.cos(angle), SUMMIT.y + radius * Math.sin(angle)];
  });
  return line().curve(curveBasisClosed)(vertices);
}

const CONTOUR_PATH = range(CONTOUR_COUNT).map(createContour).join('');

/** Fills its parent with contour lines. */
export function ContourTexture({
  color,
  opacity,
}: {
  color: ColorName;
  opacity: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.texture]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 240" preserveAspectRatio="xMidYMid slice">
        <Path d={CONTOUR_PATH} fill="none" stroke={colors[color]} strokeOpacity={opacity} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ texture: { pointerEvents: 'none' } });
