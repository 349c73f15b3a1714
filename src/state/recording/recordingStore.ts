import { createStore, type StoreApi } from 'zustand/vanilla';

import type { i18n as I18n } from 'i18next';
import type { AccountContext } from '@data/accountContext';
import type { AccountData } from '@state/accountData';

export type RecordingStore = StoreApi<object>;

export async function loadRecordingStore(
  _context: AccountContext,
  _data: AccountData,
  _i18n: I18n,
): Promise<RecordingStore> {
  return createStore(() => ({}));
}
