import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SkiArea } from '@core/area/types';
import { ProTag } from '@features/paywall/ProTag';
import { useProGate } from '@features/paywall/useProGate';
import { Button } from '@ui/components/Button';

import { useSavedRoutes } from './saved/useSavedRoutes';

export function PlanRouteButton({ area }: { area: SkiArea }): ReactNode {
  const { t } = useTranslation();
  const hasSavedRoutes = useSavedRoutes(area.id).length > 0;
  const runWithPro = useProGate();

  function openPlanner(): void {
    router.navigate(`/planner/${area.id}`);
  }

  return (
    <Button
      label={t('planner.planRoute')}
      variant="outlined"
      icon="sign-direction"
      trailing={<ProTag />}
      // Saved routes stay accessible after Pro has lapsed.
      onPress={hasSavedRoutes ? openPlanner : () => runWithPro(openPlanner)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
