import type { Unsubscribe } from './subscription';

export interface SelectedFile {
  name: string;
  getSizeBytes(): number;
  readContent(): Promise<Uint8Array>;
  /** Deletes the copy that the system made for the app, if any. Never touches the original. */
  deleteCopy(): Promise<void>;
}

export interface FilePicker {
  /** Opens the system picker. Resolves with no files when the user cancels. */
  pickFiles(): Promise<SelectedFile[]>;
  /** Reports each file sent with "Open with", including the one that launched the app. */
  subscribeToOpenedFiles(listener: (file: SelectedFile) => void): Unsubscribe;
}
