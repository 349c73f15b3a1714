import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { useFormatTimestampDate } from '@features/common/useFormatTimestampDate';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { IconBadge } from '@ui/components/IconBadge';
import { ListRow } from '@ui/components/ListRow';

export function SubscriptionRow(): ReactNode {
  const { t } = useTranslation();
  const formatTimestampDate = useFormatTimestampDate();
  const { isPro, entitlement, openSubscriptionManagement } = useStore(
    useAccount().entitlementStore,
  );
  const manageSubscription = useAction(openSubscriptionManagement);
  const badge = <IconBadge icon="star-four-points-outline" />;

  if (!isPro || !entitlement?.subscription) {
    return (
      <ListRow
        leading={badge}
        title={t('paywall.subscription.upgrade')}
        subtitle={t('paywall.subscription.upgradeDetail')}
        onPress={() => router.navigate('/paywall')}
      />
    );
  }

  const { expiresAt, subscription } = entitlement;
  const expiryKey = subscription.willRenew ? 'renewsOn' : 'endsOn';
  return (
    <ListRow
      leading={badge}
      title={`${t('paywall.title')} · ${t(`paywall.plans.${subscription.planId}.title`)}`}
      subtitle={
        expiresAt === null
          ? undefined
          : t(`paywall.subscription.${expiryKey}`, { date: formatTimestampDate(expiresAt) })
      }
      trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
      hasChevron={false}
      onPress={() => manageSubscription.run()}
    >
      <AppText variant="secondaryStrong" color="secondary">
        {t('paywall.subscription.manage')}
      </AppText>
    </ListRow>
  );
}
