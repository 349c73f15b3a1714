import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@services/fileStore';

export const nativeFileStore: FileStore = {
  getDirectoryUri: (path) => new Directory(Paths.document, path).uri.replace(/\/$/, ''),

  async writeFile(path, content) {
    const temporaryFile = new File(Paths.document, `${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(content);
    await temporaryFile.move(new File(Paths.document, path), { overwrite: true });
  },

  readText: (path) => new File(Paths.document, path).text(),

  async getFileSizeBytes(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.size : null;
  },

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
    }
  },
};
