import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import type { SeasonDays } from '@core/season/seasonDays';
import { SCREEN_CONTENT_STYLE, useRefreshControl } from '@features/common/Screen';
import { ListCardItem } from '@ui/components/ListCardItem';
import { SectionLabel } from '@ui/components/SectionLabel';
import { spacing } from '@ui/tokens';

import { DayRow } from './DayRow';
import { useSyncDays } from './useSyncDays';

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
        <View style={{ paddingVertical: spacing.sm }}>
          <SectionLabel>
            {`${section.key} · ${t('common.dayCount', { count: section.data.length })}`}
          </SectionLabel>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ListCardItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <DayRow day={item} />
        </ListCardItem>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}
