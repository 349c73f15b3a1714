import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { excludeRun } from '@core/track/edits';
import type { Run } from '@core/track/types';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { MenuDialog } from '@features/common/dialogs/MenuDialog';
import { useOpenedDay } from '@features/daySummary/openedDay/openedDayContext';
import { IconButton } from '@ui/components/IconButton';

export function RunActions({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { day, applyEdit } = useOpenedDay();
  const [dialog, setDialog] = useState<'menu' | 'exclude' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const showDay = (): void => router.dismissTo(`/days/${day.id}`);

  async function confirmExclusion(): Promise<void> {
    // Navigates first, because the edit gives this screen's `runIndex` to the next run.
    showDay();
    await applyEdit((edits) => excludeRun(edits, run));
  }

  return (
    <>
      <IconButton
        variant="map"
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setDialog('menu')}
      />
      {dialog === 'menu' && (
        <MenuDialog
          title={t('run.numbered', { number: run.index + 1 })}
          items={[
            { icon: 'calendar-outline', label: t('run.showDay'), onPress: showDay },
            {
              icon: 'eye-off-outline',
              label: t('run.exclude'),
              onPress: () => setDialog('exclude'),
            },
          ]}
          onClose={closeDialog}
        />
      )}
      {dialog === 'exclude' && (
        <ConfirmDialog
          title={t('run.excludeQuestion')}
          message={t('run.excludeExplanation')}
          confirmLabel={t('run.excludeConfirm')}
          onConfirm={confirmExclusion}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
