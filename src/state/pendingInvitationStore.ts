import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@services/services';

const STORAGE_KEY = 'pendingInvitationCode';

/** An invitation link that the user has not answered. It outlasts sign-in and restarts. */
interface PendingInvitationState {
  code: string | null;
  saveCode(code: string): Promise<void>;
  /** Sets `code` to null until the next launch. */
  postponeCode(): void;
  deleteCode(): Promise<void>;
}

export type PendingInvitationStore = StoreApi<PendingInvitationState>;

export async function loadPendingInvitationStore({
  keyValueStore,
}: Services): Promise<PendingInvitationStore> {
  const storedCode = await keyValueStore.getItem(STORAGE_KEY);
  return createStore<PendingInvitationState>((setState) => ({
    code: storedCode,
    saveCode(code) {
      setState({ code });
      return keyValueStore.setItem(STORAGE_KEY, code);
    },
    postponeCode: () => setState({ code: null }),
    deleteCode() {
      setState({ code: null });
      return keyValueStore.removeItem(STORAGE_KEY);
    },
  }));
}
