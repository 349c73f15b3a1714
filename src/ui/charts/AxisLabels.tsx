import type { ReactNode } from 'react';

import { AppText } from '../components/AppText';
import { Row } from '../components/Layout';

/** Evenly spaced labels below a chart, from its left edge to its right edge. */
export function AxisLabels({
  labels,
  leftInset = 0,
}: {
  labels: readonly string[];
  leftInset?: number;
}): ReactNode {
  return (
    <Row justify="space-between" style={{ marginLeft: leftInset, marginTop: 2 }}>
      {labels.map((label, index) => (
        <AppText key={index} variant="caption" color="textSecondary">
          {label}
        </AppText>
      ))}
    </Row>
  );
}
