import type { ShareService } from '@services/share';

import { appendDevEvent, type DevSettingsStore } from '../devSettings';

/** Lists what was shared in the dev panel, and downloads shared files. */
export function createPreviewShare(devSettings: DevSettingsStore): ShareService {
  return {
    async shareText(message) {
      appendDevEvent(devSettings, { type: 'sharedText', detail: message });
    },
    async shareFile({ name, mimeType, content }) {
      appendDevEvent(devSettings, { type: 'sharedFile', detail: name });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
      link.download = name;
      link.click();
    },
  };
}
