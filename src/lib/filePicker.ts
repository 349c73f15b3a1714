import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { isFileUrl, isSharedFileUrl } from '@core/trackFile/fileUrl';
import type { FilePicker, SelectedFile } from '@services/filePicker';

const READ_CHUNK_BYTES = 4 * 1024 * 1024;

/** `File.bytes` holds the content twice on the Java heap, which a ZIP of many days exceeds. */
function readInChunks(file: File): Uint8Array {
  const content = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < content.length; offset += READ_CHUNK_BYTES) {
      content.set(handle.readBytes(READ_CHUNK_BYTES), offset);
    }
  } finally {
    handle.close();
  }
  return content;
}

function createSelectedFile(file: File, name = file.name): SelectedFile {
  // iOS supplies a copy. An Android content provider offers no file handle, so it needs one.
  const isCopy = file.uri.startsWith('file:');
  const copy = isCopy ? file : new File(Paths.cache, 'import');
  return {
    name,
    getSizeBytes: () => file.size,
    async readContent() {
      if (!isCopy) {
        await file.copy(copy, { overwrite: true });
      }
      return readInChunks(copy);
    },
    async deleteCopy() {
      if (copy.exists) {
        copy.delete();
      }
    },
  };
}

/** A refused or malformed URL becomes an unreadable file, so that the user sees a result. */
function createOpenedFile(url: string): SelectedFile {
  const sandbox = {
    applicationId: Constants.expoConfig?.android?.package ?? '',
    containerUrl: Paths.document.parentDirectory.uri,
  };
  try {
    if (!isSharedFileUrl(url, sandbox)) {
      throw new Error(`url=${url} is neither in an inbox directory nor another app's document`);
    }
    return createSelectedFile(new File(url));
  } catch (error) {
    return {
      name: url.slice(url.lastIndexOf('/') + 1),
      getSizeBytes: () => 0,
      readContent: () => Promise.reject(error),
      async deleteCopy() {},
    };
  }
}

export const systemFilePicker: FilePicker = {
  async pickFiles() {
    // No type filter: .slopes and .skiz have no MIME type.
    const { assets } = await getDocumentAsync({
      multiple: true,
      // iOS can purge its own temporary copies before a long import reaches them.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map(({ uri, name }) => createSelectedFile(new File(uri), name));
  },

  subscribeToOpenedFiles(listener) {
    function handleUrl(url: string | null): void {
      if (url !== null && isFileUrl(url)) {
        // Otherwise the next subscription would report this file again.
        Linking.clearInitialURL();
        listener(createOpenedFile(url));
      }
    }

    handleUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  },
};
