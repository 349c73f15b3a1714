import { deflateSync, Zip, type ZipInputFile } from 'fflate';

import { computeCrc32, concatenateChunks } from './compression';
import { getDayDate } from './getDayDate';
import type { TrackFileDay } from './types';
import { writeGpx } from './writeGpx';
import { DEFLATE_METHOD } from './zipEntries';

/** Keeps a name of four-byte characters below the 255 bytes that file systems allow. */
const MAX_SLUG_LENGTH = 50;

export interface ExportedFile {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

/** Returns the date and the title's letters and digits, such as `2025-01-15-Kranjska-Gora`. */
function buildFileStem(day: TrackFileDay): string {
  const title = Array.from(day.name ?? '')
    .slice(0, MAX_SLUG_LENGTH)
    .join('');
  const words = title.normalize('NFC').match(/[\p{L}\p{N}]+/gu) ?? [];
  return [getDayDate(day), ...words].join('-');
}

export function exportDayAsGpx(day: TrackFileDay): ExportedFile {
  return {
    name: `${buildFileStem(day)}.gpx`,
    mimeType: 'application/gpx+xml',
    content: writeGpx(day),
  };
}

/** Builds a ZIP with one GPX file a day. It retains only compressed bytes between calls. */
export class DayArchiveWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly lowerCaseFileNames = new Set<string>();
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.chunks.push(chunk);
  });

  addDay(day: TrackFileDay): void {
    const gpx = writeGpx(day);
    // Not a ZipDeflate: the archive would retain each entry's compressor until the end.
    const entry: ZipInputFile = {
      filename: this.reserveFileName(buildFileStem(day)),
      size: gpx.length,
      crc: computeCrc32(gpx),
      compression: DEFLATE_METHOD,
    };
    this.zip.add(entry);
    entry.ondata?.(null, deflateSync(gpx, { level: 1 }), true);
  }

  finishArchive(): ExportedFile {
    this.zip.end();
    return {
      name: 'firnline-days.zip',
      mimeType: 'application/zip',
      content: concatenateChunks(this.chunks),
    };
  }

  /** Names are unique on case-insensitive file systems too. */
  private reserveFileName(stem: string): string {
    let fileName = `${stem}.gpx`;
    for (let suffix = 2; this.lowerCaseFileNames.has(fileName.toLowerCase()); suffix += 1) {
      fileName = `${stem}-${suffix}.gpx`;
    }
    this.lowerCaseFileNames.add(fileName.toLowerCase());
    return fileName;
  }
}
