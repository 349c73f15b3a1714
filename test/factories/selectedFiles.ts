import type { SelectedFile } from '@services/filePicker';
import { buildDayPoints } from '@test/fixtures/sync';

import { buildGpxFile } from './trackFiles';

export function buildSelectedFile(name: string, content: Uint8Array): SelectedFile {
  return {
    name,
    getSizeBytes: () => content.length,
    readContent: async () => content,
    async deleteCopy() {},
  };
}

/** `day.gpx`, which holds `buildDayPoints(dayOffset)` under the name "Powder day". */
export function buildDayFile(dayOffset = 0): SelectedFile {
  return buildSelectedFile('day.gpx', buildGpxFile(buildDayPoints(dayOffset)));
}
