import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppState } from '@features/common/appContext';
import { navigateBack } from '@features/common/navigateBack';
import { useAction, type Action } from '@features/common/useAction';
import { useShowToast } from '@ui/components/Toast';

import { useRecordingStore } from './useRecordingStore';

/** Finishes the day and replaces the Recording screen with its summary. */
export function useStopRecording(): Action<[]> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { services, sessionStore } = useAppState();
  const { stopRecording } = useRecordingStore();

  function leaveScreen(dayId: string | null): void {
    if (dayId === null) {
      navigateBack();
    } else {
      router.replace(`/days/${dayId}`);
    }
  }

  return useAction(async () => {
    const dayId = await stopRecording();
    if (dayId === null) {
      showToast(t('recording.discarded'));
    }
    // With an expired session, the root layout now shows Sign-in.
    if (!sessionStore.getState().isExpired) {
      leaveScreen(dayId);
    }
    await services.device.playHaptic(dayId === null ? 'warning' : 'success');
  });
}
