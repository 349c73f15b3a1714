import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getBoundingBox, getCenter } from '@core/geo/boundingBox';
import { RADIANS_PER_DEGREE } from '@core/geo/distance';
import type { BoundingBox, Coordinate, Coordinate3d } from '@core/geo/types';

import { useColors } from '../theme';
import { radii } from '../tokens';

const PADDING = 7;

export interface ThumbnailLine {
  coordinates: readonly (Coordinate | Coordinate3d)[];
  color: string;
}

function createPath(
  coordinates: ThumbnailLine['coordinates'],
  bounds: BoundingBox,
  size: number,
): string {
  const [west, south, east, north] = bounds;
  const center = getCenter(bounds);
  const lonScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const scale = (size - 2 * PADDING) / Math.max((east - west) * lonScale, north - south, 1e-6);
  const projectLine = line<Coordinate | Coordinate3d>(
    ([lon]) => size / 2 + (lon - center.lon) * lonScale * scale,
    ([, lat]) => size / 2 - (lat - center.lat) * scale,
  );
  return projectLine(coordinates) ?? '';
}

interface LineThumbnailProps {
  lines: readonly ThumbnailLine[];
  size?: number;
  backgroundColor?: string;
}

/** A track, a route or an area, scaled to fit a square. */
export function LineThumbnail({
  lines,
  size = 56,
  backgroundColor,
}: LineThumbnailProps): ReactNode {
  const colors = useColors();
  const bounds = getBoundingBox(lines.flatMap(({ coordinates }) => coordinates));
  return (
    <View
      aria-hidden
      style={{ backgroundColor: backgroundColor ?? colors.surfaceVariant, borderRadius: radii.sm }}
    >
      <Svg width={size} height={size}>
        {bounds &&
          lines.map(({ coordinates, color }, index) => (
            <Path
              key={index}
              d={createPath(coordinates, bounds, size)}
              fill="none"
              stroke={color}
              strokeWidth={1.4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
      </Svg>
    </View>
  );
}
