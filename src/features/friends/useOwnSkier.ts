import { useMemo } from 'react';
import { useStore } from 'zustand';

import { summarizeOwnSeasons } from '@core/friends/ownSeasons';
import type { Skier } from '@core/friends/types';
import { useAccount } from '@features/common/appContext';

/** The signed-in user with the totals of the local days, including those not uploaded yet. */
export function useOwnSkier(): Skier {
  const { userId, daysStore, profileStore } = useAccount();
  const days = useStore(daysStore, (state) => state.days);
  const displayName = useStore(profileStore, ({ profile }) => profile?.displayName ?? '');
  const seasons = useMemo(() => summarizeOwnSeasons(days), [days]);
  return { id: userId, displayName, seasons };
}
