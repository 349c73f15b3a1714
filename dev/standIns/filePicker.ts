import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker, SelectedFile } from '@services/filePicker';

function createSelectedFile(file: File): SelectedFile {
  return {
    name: file.name,
    getSizeBytes: () => file.size,
    readContent: async () => new Uint8Array(await file.arrayBuffer()),
    async deleteCopy() {},
  };
}

/** Dropping files on the preview stands in for "Open with". */
export const browserFilePicker: FilePicker = {
  async pickFiles() {
    const { output } = await getDocumentAsync({ multiple: true, base64: false });
    return Array.from(output ?? [], createSelectedFile);
  },

  subscribeToOpenedFiles(listener) {
    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      Array.from(event.dataTransfer?.files ?? [], createSelectedFile).forEach(listener);
    }

    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    window.addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  },
};
