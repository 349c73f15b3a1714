import { extent, range } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { Fragment, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';

import { useColors } from '../theme';
import { fontFamilies, typography } from '../tokens';
import { useLayoutSize } from '../useLayoutSize';
import { AxisLabels } from './AxisLabels';

const VERTICAL_PADDING = 7;
const Y_AXIS_WIDTH = 42;
const Y_TICK_COUNT = 3;
/** Keeps the jitter of a constant series from filling the chart. */
const MIN_Y_SPAN = 20;

export interface ChartPoint {
  x: number;
  /** In the display unit, so that the ticks are round numbers. */
  y: number;
}

export interface ChartSeries {
  points: readonly ChartPoint[];
  color: string;
}

export interface ChartScales {
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
}

interface AreaChartProps {
  /** Describes the chart's content to screen readers. */
  label: string;
  /** Memoize it: the paths are rebuilt when it changes. */
  series: readonly ChartSeries[];
  height: number;
  startsAtZero?: boolean;
  formatX?: (x: number) => string;
  formatY?: (y: number) => string;
  xLabelCount?: number;
  /** Drawn over the plot, for a cursor. */
  renderOverlay?: (scales: ChartScales) => ReactNode;
}

export function AreaChart({
  label,
  series,
  height,
  startsAtZero = false,
  formatX,
  formatY,
  xLabelCount = 3,
  renderOverlay,
}: AreaChartProps): ReactNode {
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const leftInset = formatY ? Y_AXIS_WIDTH : 0;

  const { xScale, yScale, paths } = useMemo(() => {
    const allPoints = series.flatMap(({ points }) => points);
    const [minX = 0, maxX = 1] = extent(allPoints, (point) => point.x);
    const [minY = 0, maxY = 1] = extent(allPoints, (point) => point.y);
    const baseline = height - VERTICAL_PADDING;
    const scales: ChartScales = {
      xScale: scaleLinear([minX, maxX], [leftInset, width]).clamp(true),
      yScale: scaleLinear(
        [startsAtZero ? 0 : minY, Math.max(maxY, minY + MIN_Y_SPAN)],
        [baseline, VERTICAL_PADDING],
      ),
    };
    const getX = (point: ChartPoint): number => scales.xScale(point.x);
    const getY = (point: ChartPoint): number => scales.yScale(point.y);
    return {
      ...scales,
      paths: series.map(({ points, color }, index) => (
        <Fragment key={index}>
          <Path d={area(getX, baseline, getY)(points) ?? ''} fill={color} fillOpacity={0.15} />
          <Path
            d={line(getX, getY)(points) ?? ''}
            fill="none"
            stroke={color}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Fragment>
      )),
    };
  }, [series, width, height, leftInset, startsAtZero]);

  return (
    <View onLayout={onLayout}>
      <View accessible role="img" aria-label={label} style={{ height }}>
        {width > 0 && (
          <Svg width="100%" height={height}>
            {formatY &&
              yScale
                .ticks(Y_TICK_COUNT)
                .filter(Number.isInteger)
                .map((tick) => (
                  <Fragment key={tick}>
                    <Line
                      x1={leftInset}
                      x2={width}
                      y1={yScale(tick)}
                      y2={yScale(tick)}
                      stroke={colors.outline}
                    />
                    <SvgText
                      x={leftInset - 5}
                      y={yScale(tick) + 4}
                      textAnchor="end"
                      fill={colors.textSecondary}
                      fontFamily={fontFamilies.regular}
                      fontSize={typography.caption.fontSize}
                    >
                      {formatY(tick)}
                    </SvgText>
                  </Fragment>
                ))}
            {paths}
          </Svg>
        )}
      </View>
      {formatX && (
        <AxisLabels
          leftInset={leftInset}
          labels={range(xLabelCount)
            .map(scaleLinear([0, xLabelCount - 1], xScale.domain()))
            .map((x) => formatX(x))}
        />
      )}
      {width > 0 && renderOverlay?.({ xScale, yScale })}
    </View>
  );
}
