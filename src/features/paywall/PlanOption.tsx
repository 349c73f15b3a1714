import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMonthlyEquivalentPrice } from '@core/entitlement/entitlement';
import type { Plan } from '@core/entitlement/types';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Icon } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, onPress }: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { locale } = useFormatter();
  const monthlyPrice = getMonthlyEquivalentPrice(plan)?.toLocaleString(locale, {
    style: 'currency',
    currency: plan.currency,
  });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        {
          backgroundColor: colors.surface,
          borderColor: isSelected ? colors.secondary : colors.outline,
        },
      ]}
    >
      <ListRow
        leading={
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'secondary' : 'textSecondary'}
          />
        }
        title={t(`paywall.plans.${plan.id}.title`)}
        subtitle={
          monthlyPrice
            ? t('paywall.monthlyPrice', { price: monthlyPrice })
            : t(`paywall.plans.${plan.id}.detail`)
        }
        trailing={<AppText variant="title">{plan.displayPrice}</AppText>}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 2, borderRadius: radii.md, paddingHorizontal: spacing.lg },
});
