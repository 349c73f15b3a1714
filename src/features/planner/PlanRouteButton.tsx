import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { SkiArea } from '@core/area/types';
import { useAccount } from '@features/common/appContext';
import { useProGate } from '@features/paywall/useProGate';
import { Button } from '@ui/components/Button';
import { Tag } from '@ui/components/Tag';

import { useSavedRoutes } from './saved/useSavedRoutes';

export function PlanRouteButton({ area }: { area: SkiArea }): ReactNode {
  const { t } = useTranslation();
  const isPro = useStore(useAccount().entitlementStore, (state) => state.isPro);
  const hasSavedRoutes = useSavedRoutes(area.id).length > 0;
  const requirePro = useProGate();

  function openPlanner(): void {
    router.navigate(`/planner/${area.id}`);
  }

  return (
    <Button
      label={t('planner.planRoute')}
      variant="outlined"
      icon="sign-direction"
      trailing={!isPro && <Tag label={t('common.pro')} />}
      // Saved routes stay accessible after Pro has lapsed.
      onPress={hasSavedRoutes ? openPlanner : () => requirePro(openPlanner)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
