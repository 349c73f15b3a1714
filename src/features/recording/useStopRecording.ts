import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccount, useAppState } from '@features/common/appContext';
import { navigateBack } from '@features/common/navigateBack';
import { useAction, type Action } from '@features/common/useAction';
import { useShowToast } from '@ui/components/Toast';

import { useRecordingStore } from './useRecordingStore';

/** Finishes the day and replaces the Recording screen with its summary. */
export function useStopRecording(): Action<[]> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { services, sessionStore } = useAppState();
  const navigation = useNavigation();
  const { followedRouteStore } = useAccount();
  const { stopRecording } = useRecordingStore();

  function leaveScreen(dayId: string | null): void {
    if (dayId === null) {
      navigateBack();
    } else {
      router.replace(`/days/${dayId}`);
    }
  }

  /** An unsaved route starts at a position of the finished day. */
  async function clearUnsavedRoute(): Promise<void> {
    const { route, setFollowedRoute } = followedRouteStore.getState();
    if (route && route.id === undefined) {
      await setFollowedRoute(null);
    }
  }

  return useAction(async () => {
    const dayId = await stopRecording();
    if (dayId === null) {
      showToast(t('recording.discarded'));
    }
    // An expired session now shows Sign-in, and Minimize can be pressed while the day is saved.
    if (!sessionStore.getState().isExpired && navigation.isFocused()) {
      leaveScreen(dayId);
    }
    await services.device.playHaptic(dayId === null ? 'warning' : 'success');
    if (dayId !== null) {
      await clearUnsavedRoute();
    }
  });
}
