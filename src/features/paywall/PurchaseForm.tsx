import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PlanId } from '@core/entitlement/types';
import { useAccount } from '@features/common/appContext';
import { LoadingState } from '@features/common/LoadStates';
import { useAction } from '@features/common/useAction';
import { useIsOnline } from '@features/common/useIsOnline';
import type { PaywallOutcome } from '@state/entitlementStore';
import { Banner } from '@ui/components/Banner';
import { Button } from '@ui/components/Button';
import { Column } from '@ui/components/Layout';

import { PlanOption } from './PlanOption';

function OutcomeBanner({ outcome }: { outcome: PaywallOutcome }): ReactNode {
  const { t } = useTranslation();
  switch (outcome) {
    case 'purchased':
    case 'restored':
      return null;
    case 'canceled':
    case 'nothingToRestore':
      return <Banner message={t(`paywall.outcomes.${outcome}`)} />;
    case 'pending':
    case 'verificationDelayed':
      return (
        <Banner tone="warning" icon="clock-outline" message={t(`paywall.outcomes.${outcome}`)} />
      );
    default:
      return <Banner tone="error" message={t(`paywall.outcomes.${outcome}`)} />;
  }
}

export function PurchaseForm(): ReactNode {
  const { t } = useTranslation();
  const { plans, plansStatus, activeOperation, loadPlans, purchasePlan, restorePurchases } =
    useStore(useAccount().entitlementStore);
  const isOnline = useIsOnline();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId | null>(null);
  const [outcome, setOutcome] = useState<PaywallOutcome | null>(null);
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const storeOperation = useAction(async (operation: () => Promise<PaywallOutcome>) => {
    setOutcome(null);
    setOutcome(await operation());
  });

  useEffect(() => void loadPlans(), [loadPlans, isOnline]);

  return (
    <Column gap="md">
      {plansStatus === 'loading' && <LoadingState blockHeights={[63, 63]} />}
      {(plansStatus === 'empty' || plansStatus === 'failed') && (
        <Banner
          tone="warning"
          message={t(plansStatus === 'empty' ? 'paywall.noPlans' : 'paywall.plansFailed')}
          action={{ label: t('common.retry'), onPress: loadPlans }}
        />
      )}
      {plansStatus === 'ready' && (
        <Column role="radiogroup" aria-label={t('paywall.plan')} gap="sm">
          {plans.map((plan) => (
            <PlanOption
              key={plan.id}
              plan={plan}
              isSelected={plan === selectedPlan}
              onPress={() => setSelectedPlanId(plan.id)}
            />
          ))}
        </Column>
      )}
      {outcome && <OutcomeBanner outcome={outcome} />}
      <Column>
        {selectedPlan && (
          <Button
            label={t('paywall.purchase')}
            variant="accent"
            size="primary"
            disabled={activeOperation !== null || plansStatus !== 'ready'}
            isLoading={activeOperation === 'purchase'}
            onPress={() => storeOperation.run(() => purchasePlan(selectedPlan.id))}
          />
        )}
        <Button
          label={t('paywall.restore')}
          variant="text"
          disabled={activeOperation !== null}
          isLoading={activeOperation === 'restore'}
          onPress={() => storeOperation.run(restorePurchases)}
        />
      </Column>
    </Column>
  );
}
