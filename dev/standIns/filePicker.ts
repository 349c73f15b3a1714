import type { FilePicker } from '@services/filePicker';

export const browserFilePicker: FilePicker = {};
