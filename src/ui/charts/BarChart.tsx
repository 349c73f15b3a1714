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
  formatBarLabel?: (barIndex: number) => string;
}

/** Labels every bar if there is room, else the first, the middle and the last one. */
function BarLabels({
  barCount,
  formatBarLabel,
}: {
  barCount: number;
  formatBarLabel: (barIndex: number) => string;
}): ReactNode {
  if (barCount > MAX_LABEL_COUNT) {
    const lastIndex = barCount - 1;
    return <AxisLabels labels={[0, Math.floor(lastIndex / 2), lastIndex].map(formatBarLabel)} />;
  }
  return (
    <Row>
      {Array.from({ length: barCount }, (_, index) => (
        <Column key={index} fill align="center">
          <AppText variant="caption" color="textSecondary">
            {formatBarLabel(index)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

export function BarChart({
  label,
  bars,
  height,
  isInverse = false,
  formatBarLabel,
}: BarChartProps): ReactNode {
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
    <Column gap="xs" onLayout={onLayout}>
      <View accessible role="img" aria-label={label} style={{ height }}>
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
      {formatBarLabel && <BarLabels barCount={bars.length} formatBarLabel={formatBarLabel} />}
    </Column>
  );
}
