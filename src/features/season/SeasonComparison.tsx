import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getSeason, type Season } from '@core/season/season';
import { getVerticalDifferenceM } from '@core/season/totals';
import { useAccount } from '@features/common/appContext';
import { useToday } from '@features/common/useCurrentTime';
import { useFormatter } from '@features/common/useFormatter';
import { AppText } from '@ui/components/AppText';
import { Icon, type IconName } from '@ui/components/Icon';
import { Row } from '@ui/components/Layout';
import type { ColorName } from '@ui/tokens';

type Trend = 'ahead' | 'behind' | 'level';

const TREND_APPEARANCES: Record<Trend, { icon: IconName; color: ColorName }> = {
  ahead: { icon: 'trending-up', color: 'success' },
  behind: { icon: 'trending-down', color: 'textSecondary' },
  level: { icon: 'trending-neutral', color: 'textSecondary' },
};

function getTrend(differenceM: number): Trend {
  if (differenceM === 0) {
    return 'level';
  }
  return differenceM > 0 ? 'ahead' : 'behind';
}

export function SeasonComparison({ season }: { season: Season }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const days = useStore(useAccount().daysStore, (state) => state.days);
  const differenceM = useMemo(
    () => getVerticalDifferenceM(days, season, today),
    [days, season, today],
  );
  if (differenceM === null) {
    return null;
  }

  const trend = getTrend(differenceM);
  const { icon, color } = TREND_APPEARANCES[trend];
  const seasonState = season === getSeason(today) ? 'current' : 'finished';
  return (
    <Row gap="xs">
      <Icon name={icon} size={20} color={color} />
      <AppText variant="secondaryStrong" color={color} style={{ flexShrink: 1 }}>
        {t(`season.comparison.${seasonState}.${trend}`, {
          vertical: formatter.formatHeight(Math.abs(differenceM)).text,
        })}
      </AppText>
    </Row>
  );
}
