import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@ui/components/AppText';
import { useIsCompact } from '@ui/theme';

const VALUE_COLUMNS = [
  { name: 'top', flex: 1 },
  { name: 'base', flex: 1.05 },
  { name: 'snow', flex: 1.2 },
  { name: 'wind', flex: 1 },
  { name: 'freezing', flex: 1.45 },
] as const;

type ForecastCellsProps = Record<'day' | (typeof VALUE_COLUMNS)[number]['name'], ReactNode>;

/** Gives the header and the rows of the table the same columns. */
export function ForecastCells(cells: ForecastCellsProps): ReactNode {
  return (
    <>
      <View style={useIsCompact() ? styles.compactDayCell : styles.dayCell}>{cells.day}</View>
      {VALUE_COLUMNS.map(({ name, flex }) => (
        <View key={name} style={[styles.valueCell, { flex }]}>
          {cells[name]}
        </View>
      ))}
    </>
  );
}

/** Shrinks to its column, so that a number never wraps at the largest text sizes. */
export function CellText(textProps: ComponentProps<typeof AppText>): ReactNode {
  return <AppText adjustsFontSizeToFit numberOfLines={1} style={styles.text} {...textProps} />;
}

const styles = StyleSheet.create({
  dayCell: {
    flex: 1.75,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  compactDayCell: { flex: 1.1, alignItems: 'flex-start' },
  valueCell: { alignItems: 'flex-end' },
  text: { flexShrink: 1 },
});
