import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { DiscardDialog } from './DiscardDialog';

/** Intercepts every way of leaving the screen, including Android's back button and the iOS swipe. */
export function UnsavedChangesGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <DiscardDialog
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
