import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../components/AppText';
import { Column, Row } from '../components/Layout';
import { useColors } from '../theme';
import { useLayoutSize } from '../useLayoutSize';
import { AxisLabels } from './AxisLabels';

const BAR_WIDTH_FRACTION = 0.68;
const MAX_BAR_WIDTH = 40;
const MIN_BAR_HEIGHT = 2;
const MAX_CORNER_RADIUS = 5;
const MAX_LABEL_COUNT = 4;

export interface Bar {
  value: number;
  isHighlighted: boolean;
}

interface BarChartProps {
  /** Describes the chart's content to screen readers. */
  label: string;
  bars: readonly Bar[];
  height: number;
  /** For use on a `SummaryCard`. */
  isInverse?: boolean;
}

export function BarChart({ label, bars, height, isInverse = false }: BarChartProps): ReactNode {
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const barColor = isInverse ? colors.inverseSecondary : colors.secondary;
  const highlightColor = isInverse ? colors.inverseAccent : colors.track;
  const bandWidth = width / bars.length;
  const barWidth = Math.min(bandWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const heightScale = scaleLinear(
    [0, max(bars, (bar) => bar.value) || 1],
    [MIN_BAR_HEIGHT, height],
  );

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width="100%" height={height}>
          {bars.map(({ value, isHighlighted }, index) => (
            <Rect
              key={index}
              x={(index + 0.5) * bandWidth - barWidth / 2}
              y={height - heightScale(value)}
              width={barWidth}
              height={heightScale(value)}
              rx={Math.min(barWidth / 2, MAX_CORNER_RADIUS)}
              fill={isHighlighted ? highlightColor : barColor}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

interface BarLabelsProps<Item> {
  /** One for each bar of the chart above. */
  items: readonly Item[];
  formatLabel: (item: Item) => string;
}

/** Labels every bar if there is room, else the first, the middle and the last one. */
export function BarLabels<Item>({ items, formatLabel }: BarLabelsProps<Item>): ReactNode {
  if (items.length > MAX_LABEL_COUNT) {
    const lastIndex = items.length - 1;
    const labeledIndexes = [0, Math.floor(lastIndex / 2), lastIndex];
    const labeledItems = items.filter((_, index) => labeledIndexes.includes(index));
    return <AxisLabels labels={labeledItems.map(formatLabel)} />;
  }
  return (
    <Row>
      {items.map((item, index) => (
        <Column key={index} fill align="center">
          <AppText variant="caption" color="textSecondary">
            {formatLabel(item)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
