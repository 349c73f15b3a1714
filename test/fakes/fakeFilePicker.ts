import type { FilePicker, SelectedFile } from '@services/filePicker';

export class FakeFilePicker implements FilePicker {
  /** What the user selects in the picker. */
  selectedFiles: SelectedFile[] = [];
  private readonly listeners = new Set<(file: SelectedFile) => void>();

  async pickFiles() {
    return this.selectedFiles;
  }

  subscribeToOpenedFiles(listener: (file: SelectedFile) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Simulates "Open with". */
  openFile(file: SelectedFile) {
    this.listeners.forEach((listener) => listener(file));
  }
}
