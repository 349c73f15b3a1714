import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import type { DaySummary } from '@core/day/types';
import type { SeasonDays } from '@core/season/seasonDays';
import { SCREEN_CONTENT_STYLE, useRefreshControl } from '@features/common/Screen';
import { Divider } from '@ui/components/Divider';
import { SectionLabel } from '@ui/components/SectionLabel';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

import { DayRow } from './DayRow';
import { useSyncDays } from './useSyncDays';

interface DayListItemProps {
  day: DaySummary;
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualized section has no container, so each item draws its part of the section's card. */
function DayListItem({ day, isFirst, isLast }: DayListItemProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {!isFirst && <Divider />}
      <DayRow day={day} />
    </View>
  );
}

interface DayListProps {
  seasons: readonly SeasonDays[];
  header: ReactElement;
  emptyState: ReactElement;
}

export function DayList({ seasons, header, emptyState }: DayListProps): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(useSyncDays());
  const sections = useMemo(
    () => seasons.map(({ season, days }) => ({ key: season, data: days })),
    [seasons],
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={(day) => day.id}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel>
            {`${section.key} · ${t('common.dayCount', { count: section.data.length })}`}
          </SectionLabel>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <DayListItem day={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.sm },
  item: { paddingHorizontal: spacing.md, borderLeftWidth: 1, borderRightWidth: 1 },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
});
