import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@services/services';

export type PendingInvitationStore = StoreApi<object>;

export async function loadPendingInvitationStore(
  _services: Services,
): Promise<PendingInvitationStore> {
  return createStore(() => ({}));
}
