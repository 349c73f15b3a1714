import { buildDays } from './buildDays';
import { decompressGzip, isGzip } from './compression';
import { CSV_TRACK_FORMATS, parseCsvTrack } from './parseCsvTrack';
import { parseGpx } from './parseGpx';
import { TrackFileError } from './trackFileError';
import type { TrackFileDay } from './types';
import { extractZipEntry, isZip, listZipEntries, type ZipEntry } from './zipEntries';

const TRACK_FILE_PATH_PATTERN = /\.(gpx|gpx\.gz|slopes|skiz)$/i;

/** macOS adds a `._NAME` metadata file for each file that it archives. */
const APPLE_DOUBLE_PATH_PATTERN = /(^|\/)\._/;

/** A part of a file that is read, and can be refused, independently of the others. */
export interface TrackFileEntry {
  /** The path inside an archive; null when the entry is the whole file. */
  path: string | null;
  /** Decompresses and parses the entry, and retains nothing. @throws TrackFileError */
  readDays(): TrackFileDay[];
}

function readGpxDays(content: Uint8Array): TrackFileDay[] {
  return buildDays(parseGpx(isGzip(content) ? decompressGzip(content) : content));
}

/** Finds Slopes and Ski Tracks days, also in subdirectories of an unpacked and rezipped file. */
function listCsvTracks(zipEntries: readonly ZipEntry[]): TrackFileEntry[] {
  const zipEntriesByPath = new Map(zipEntries.map((zipEntry) => [zipEntry.path, zipEntry]));
  return zipEntries.flatMap((zipEntry) => {
    const directory = zipEntry.path.slice(0, zipEntry.path.lastIndexOf('/') + 1);
    const format = CSV_TRACK_FORMATS.find(
      ({ pointsFileName }) => zipEntry.path === directory + pointsFileName,
    );
    if (format === undefined) {
      return [];
    }
    const metadataEntry = zipEntriesByPath.get(directory + format.metadataFileName);
    return {
      path: directory || null,
      readDays: () => {
        const metadata = metadataEntry === undefined ? null : extractZipEntry(metadataEntry);
        return buildDays(parseCsvTrack(format, extractZipEntry(zipEntry), metadata));
      },
    };
  });
}

/** A nested ZIP must be a single Slopes or Ski Tracks day, so nesting cannot multiply the work. */
function readArchivedFile(zipEntry: ZipEntry): TrackFileDay[] {
  const content = extractZipEntry(zipEntry);
  if (!isZip(content)) {
    return readGpxDays(content);
  }
  const [track, secondTrack] = listCsvTracks(listZipEntries(content));
  if (track === undefined || secondTrack !== undefined) {
    throw new TrackFileError('unsupported_format', `${zipEntry.path} is not .slopes or .skiz`);
  }
  return track.readDays();
}

/**
 * Lists the tracks of a GPX, gzip GPX, .slopes or .skiz file, or of a ZIP of such files, without
 * decompressing them. A caller can store each entry's days and yield to the UI before the next.
 *
 * @throws TrackFileError
 */
export function listTrackFileEntries(content: Uint8Array): TrackFileEntry[] {
  if (!isZip(content)) {
    return [{ path: null, readDays: () => readGpxDays(content) }];
  }
  const zipEntries = listZipEntries(content);
  const archivedFiles = zipEntries
    .filter(
      ({ path }) => TRACK_FILE_PATH_PATTERN.test(path) && !APPLE_DOUBLE_PATH_PATTERN.test(path),
    )
    .map((zipEntry) => ({ path: zipEntry.path, readDays: () => readArchivedFile(zipEntry) }));
  const entries = listCsvTracks(zipEntries).concat(archivedFiles);
  if (entries.length === 0) {
    throw new TrackFileError('unsupported_format', 'the ZIP file holds no track file');
  }
  return entries;
}

/**
 * Reads all days of a file at once; there is at least one. The format is detected by content.
 *
 * @throws TrackFileError
 */
export function readTrackFile(content: Uint8Array): TrackFileDay[] {
  return listTrackFileEntries(content).flatMap((entry) => entry.readDays());
}
