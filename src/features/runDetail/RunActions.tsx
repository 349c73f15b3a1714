import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { excludeRun } from '@core/track/edits';
import type { Run } from '@core/track/types';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { MenuButton } from '@features/common/MenuButton';
import { useOpenedDay } from '@features/daySummary/openedDay/openedDayContext';

export function RunActions({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { day, applyEdit } = useOpenedDay();
  const [isConfirming, setIsConfirming] = useState(false);
  const showDay = (): void => router.dismissTo(`/days/${day.id}`);

  async function confirmExclusion(): Promise<void> {
    // Navigates first, because the edit gives this screen's `runIndex` to the next run.
    showDay();
    await applyEdit((edits) => excludeRun(edits, run));
  }

  return (
    <>
      <MenuButton
        variant="map"
        title={t('run.numbered', { number: run.index + 1 })}
        items={[
          { icon: 'calendar-outline', label: t('run.showDay'), onPress: showDay },
          {
            icon: 'eye-off-outline',
            label: t('run.exclude'),
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('run.excludeQuestion')}
          message={t('run.excludeExplanation')}
          confirmLabel={t('run.excludeConfirm')}
          onConfirm={confirmExclusion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
