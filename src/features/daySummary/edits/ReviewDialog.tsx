import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { revertReviewItem, type ReviewItem } from '@core/track/views/reviewItems';
import { Dialog } from '@features/common/dialogs/Dialog';
import { getFeatureName } from '@features/common/featureLabels';
import { useAction, type Action } from '@features/common/useAction';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Banner } from '@ui/components/Banner';
import { Button } from '@ui/components/Button';
import { Card } from '@ui/components/Card';
import type { IconName } from '@ui/components/Icon';
import { IconBadge } from '@ui/components/IconBadge';
import { Column, Row } from '@ui/components/Layout';

import { useOpenedDay } from '../openedDay/openedDayContext';

export const REASON_ICONS: Record<ReviewItem['reason'], IconName> = {
  liftDown: 'gondola',
  vehicle: 'car-outline',
  userExcluded: 'eye-off-outline',
  included: 'check-circle-outline',
  trim: 'content-cut',
};

function ReviewCard({
  item,
  revert,
}: {
  item: ReviewItem;
  revert: Action<[ReviewItem]>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatClockTime, formatDistance, formatHeight } = useFormatter();
  const { utcOffsetMin } = useOpenedDay().day;
  const exclusion = 'distanceM' in item ? item : null;
  const isAutomatic = item.reason === 'liftDown' || item.reason === 'vehicle';
  const details = [
    `${formatClockTime(item.startT, utcOffsetMin)}–${formatClockTime(item.endT, utcOffsetMin)}`,
    ...(exclusion
      ? [formatDistance(exclusion.distanceM).text, formatHeight(-exclusion.verticalM).text]
      : []),
  ];
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={REASON_ICONS[item.reason]} />
        <Column fill>
          <AppText variant="bodyStrong">{t(`day.review.kind.${item.reason}`)}</AppText>
          {exclusion?.lift && (
            <AppText variant="secondary">
              {getFeatureName({ ...exclusion.lift, kind: 'lift' }, t)}
            </AppText>
          )}
          <AppText variant="secondary" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        </Column>
      </Row>
      <AppText variant="secondary" color="textSecondary">
        {t(`day.review.reason.${item.reason}`)}
      </AppText>
      <Button
        variant="outlined"
        icon={isAutomatic ? 'plus' : 'undo'}
        label={t(isAutomatic ? 'day.review.include' : 'common.undo')}
        disabled={revert.isPending}
        onPress={() => revert.run(item)}
      />
    </Card>
  );
}

interface ReviewDialogProps {
  items: readonly ReviewItem[];
  onClose: () => void;
}

export function ReviewDialog({ items, onClose }: ReviewDialogProps): ReactNode {
  const { t } = useTranslation();
  const { day, applyEdit } = useOpenedDay();
  const revert = useAction((item: ReviewItem) =>
    applyEdit((edits) => revertReviewItem(edits, item)),
  );

  function openTrimEditor(): void {
    onClose();
    router.navigate(`/days/${day.id}/trim`);
  }

  return (
    <Dialog title={t('day.review.title')} message={t('day.review.explanation')} onClose={onClose}>
      {items.map((item) => (
        <ReviewCard key={`${item.reason} ${item.startT}`} item={item} revert={revert} />
      ))}
      {items.length === 0 && (
        <Banner icon={REASON_ICONS.included} message={t('day.review.allCounted')} />
      )}
      <Button
        variant="text"
        icon={REASON_ICONS.trim}
        label={t('day.trim.title')}
        onPress={openTrimEditor}
      />
      <Button size="primary" label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
