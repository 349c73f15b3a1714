import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getErrorCause } from '@core/errors/errorCause';
import { getAccessProblem } from '@core/recording/access';
import { useAccount, useServices } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { useShowToast } from '@ui/components/Toast';

import { AccessProblemDialog, BackgroundAccessDialog } from './AccessDialogs';
import { useRecordingStore } from './useRecordingStore';

interface StartRecordingFlow {
  requestStart: () => Promise<void>;
  isPending: boolean;
  /** The caller renders it. */
  dialog: ReactNode;
}

/** Obtains location access, then starts a day or resumes the paused one. */
export function useStartRecording(onStarted?: () => void): StartRecordingFlow {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { device, location } = useServices();
  const { activeDayStore } = useAccount();
  const { accessStore, startRecording } = useRecordingStore();
  const accessProblem = useStore(accessStore, ({ access }) => getAccessProblem(access));
  const [openDialog, setOpenDialog] = useState<'accessProblem' | 'backgroundAccess' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  const start = useAction(async (options: { shouldRequestBackground: boolean }) => {
    closeDialog();
    if (options.shouldRequestBackground) {
      await location.requestBackgroundPermission();
    }
    try {
      await startRecording();
    } catch (error) {
      console.warn(error);
      const isStorageFull = getErrorCause(error) === 'storageFull';
      showToast(t(isStorageFull ? 'errors.storageFull' : 'recording.startFailed'));
      return;
    }
    onStarted?.();
    await device.playHaptic('impact');
  });

  const requestStart = useAction(async () => {
    const access = await accessStore.getState().requestForegroundAccess();
    const isNewDay = activeDayStore.getState().activeDay === null;
    if (getAccessProblem(access) !== null) {
      setOpenDialog('accessProblem');
    } else if (isNewDay && access.background === 'undetermined') {
      setOpenDialog('backgroundAccess');
    } else {
      await start.run({ shouldRequestBackground: false });
    }
  });

  return {
    requestStart: requestStart.run,
    isPending: requestStart.isPending || start.isPending,
    dialog: (
      <>
        {openDialog === 'accessProblem' && accessProblem && (
          <AccessProblemDialog problem={accessProblem} onClose={closeDialog} />
        )}
        {openDialog === 'backgroundAccess' && (
          <BackgroundAccessDialog
            onContinue={() => start.run({ shouldRequestBackground: true })}
            onSkip={() => start.run({ shouldRequestBackground: false })}
            onClose={closeDialog}
          />
        )}
      </>
    ),
  };
}
