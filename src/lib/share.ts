import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareService } from '@services/share';

export const systemShare: ShareService = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, content }) {
    // The receiving app can read the file after the sheet closes, so the next export deletes it.
    const exportDirectory = new Directory(Paths.cache, 'exports');
    if (exportDirectory.exists) {
      exportDirectory.delete();
    }
    exportDirectory.create();
    const file = new File(exportDirectory, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
