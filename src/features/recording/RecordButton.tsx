import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { Button } from '@ui/components/Button';

import { useStartRecording } from './useStartRecording';

function openRecording(): void {
  router.navigate('/recording');
}

/** Starts a day, or opens the one in progress. */
export function RecordButton(): ReactNode {
  const { t } = useTranslation();
  const hasActiveDay = useStore(useAccount().activeDayStore, ({ activeDay }) => activeDay !== null);
  const { requestStart, isPending, dialog } = useStartRecording(openRecording);
  return (
    <>
      <Button
        label={t(hasActiveDay ? 'recording.open' : 'recording.record')}
        icon="record-circle-outline"
        variant="accent"
        size="primary"
        isLoading={isPending}
        onPress={hasActiveDay ? openRecording : requestStart}
      />
      {dialog}
    </>
  );
}
