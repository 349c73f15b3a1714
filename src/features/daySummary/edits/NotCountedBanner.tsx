import { groups, sum } from 'd3-array';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Formatter } from '@core/format/formatter';
import type { DayAnalysis } from '@core/track/types';
import { listReviewItems } from '@core/track/views/reviewItems';
import { useFormatter } from '@features/common/useFormatter';
import { Banner } from '@ui/components/Banner';

import { useOpenedDay } from '../openedDay/openedDayContext';
import { REASON_ICONS, ReviewDialog } from './ReviewDialog';

function describeUncountedParts(
  { exclusions, edits }: DayAnalysis,
  formatter: Formatter,
  t: TFunction,
): string {
  const parts = groups(exclusions, ({ reason }) => reason).map(([reason, group]) => {
    const countKey =
      reason === 'userExcluded' ? 'common.runCount' : (`day.review.count.${reason}` as const);
    const total =
      reason === 'vehicle'
        ? formatter.formatDistance(sum(group, ({ distanceM }) => distanceM))
        : formatter.formatHeight(sum(group, ({ verticalM }) => verticalM));
    return `${t(countKey, { count: group.length })} (${total.text})`;
  });
  if (edits.trim) {
    parts.push(t('day.review.trimmedTime'));
  }
  return parts.length > 0
    ? t('day.review.summary', { items: parts.join(', ') })
    : t('day.review.allCounted');
}

export function NotCountedBanner(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { analysis } = useOpenedDay();
  const [isReviewing, setIsReviewing] = useState(false);
  const items = listReviewItems(analysis);
  return (
    <>
      {items[0] && (
        <Banner
          icon={REASON_ICONS[items[0].reason]}
          message={describeUncountedParts(analysis, formatter, t)}
          action={{ label: t('day.review.open'), onPress: () => setIsReviewing(true) }}
        />
      )}
      {isReviewing && <ReviewDialog items={items} onClose={() => setIsReviewing(false)} />}
    </>
  );
}
