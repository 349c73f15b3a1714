import type { FilePicker } from '@services/filePicker';

export const systemFilePicker: FilePicker = {};
