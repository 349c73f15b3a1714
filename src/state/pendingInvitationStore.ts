import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDeviceEntry } from '@data/keyValueEntry';
import type { Services } from '@services/services';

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
  const codeEntry = createDeviceEntry<string>(keyValueStore, 'pendingInvitationCode');
  const storedCode = await codeEntry.readValue();
  return createStore<PendingInvitationState>((setState) => ({
    code: storedCode,
    saveCode(code) {
      setState({ code });
      return codeEntry.writeValue(code);
    },
    postponeCode: () => setState({ code: null }),
    deleteCode() {
      setState({ code: null });
      return codeEntry.deleteValue();
    },
  }));
}
