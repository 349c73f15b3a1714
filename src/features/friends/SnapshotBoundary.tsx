import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { ErrorState, LoadingState } from '@features/common/LoadStates';

interface SnapshotBoundaryProps {
  blockHeights: number[];
  children: ReactNode;
}

/** Shows the loading or error state in place of `children` until the friends have loaded once. */
export function SnapshotBoundary({ blockHeights, children }: SnapshotBoundaryProps): ReactNode {
  const { snapshot, refreshError, refreshFriends } = useStore(useAccount().friendsStore);
  if (snapshot) {
    return children;
  }
  return refreshError === null ? (
    <LoadingState blockHeights={blockHeights} />
  ) : (
    <ErrorState error={refreshError} onRetry={refreshFriends} />
  );
}
