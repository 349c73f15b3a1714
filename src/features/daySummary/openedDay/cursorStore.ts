import { createStore, type StoreApi } from 'zustand/vanilla';

interface CursorState {
  /** The time that the chart cursor and the map marker show; null hides both. */
  cursorT: number | null;
  isPlaying: boolean;
}

/** Outside React state, so that a cursor move renders only the components that show the cursor. */
export type CursorStore = StoreApi<CursorState>;

export function createCursorStore(cursorT: number | null = null): CursorStore {
  return createStore<CursorState>(() => ({ cursorT, isPlaying: false }));
}
