import { groups } from 'd3-array';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayAnalysis } from '@core/track/types';
import { listReviewItems } from '@core/track/views/reviewItems';
import { Banner } from '@ui/components/Banner';

import { useOpenedDay } from '../openedDay/openedDayContext';
import { REASON_ICONS, ReviewDialog } from './ReviewDialog';

function describeUncountedParts({ exclusions, edits }: DayAnalysis, t: TFunction): string {
  const parts = groups(exclusions, ({ reason }) => reason).map(
    ([reason, { length: count }]): string =>
      t(reason === 'userExcluded' ? 'common.runCount' : `day.review.count.${reason}`, { count }),
  );
  if (edits.trim) {
    parts.push(t('day.review.trimmedTime'));
  }
  return parts.length > 0
    ? t('day.review.summary', { items: parts.join(', ') })
    : t('day.review.allCounted');
}

export function NotCountedBanner(): ReactNode {
  const { t } = useTranslation();
  const { analysis } = useOpenedDay();
  const [isReviewing, setIsReviewing] = useState(false);
  const items = listReviewItems(analysis);
  return (
    <>
      {items[0] && (
        <Banner
          icon={REASON_ICONS[items[0].reason]}
          message={describeUncountedParts(analysis, t)}
          action={{ label: t('day.review.open'), onPress: () => setIsReviewing(true) }}
        />
      )}
      {isReviewing && <ReviewDialog items={items} onClose={() => setIsReviewing(false)} />}
    </>
  );
}
