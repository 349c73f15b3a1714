/**
 * Random access to a ZIP file, with field offsets from PKWARE's APPNOTE. fflate's `unzipSync`
 * verifies no checksum and silently truncates an entry whose declared size is too small.
 */
import { sum } from 'd3-array';
import { strFromU8 } from 'fflate';

import { computeCrc32, decompressDeflate } from './compression';
import { checkByteCount } from './limits';
import { runDecoder, TrackFileError } from './trackFileError';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const ZIP64_END_RECORD_SIGNATURE = 0x06064b50;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

export interface ZipEntry {
  path: string;
  isEncrypted: boolean;
  method: number;
  crc32: number;
  byteCount: number;
  /** A view of the archive, not a copy. */
  compressedContent: Uint8Array;
}

export function isZip(content: Uint8Array): boolean {
  return ['PK\x03\x04', 'PK\x05\x06'].includes(strFromU8(content.subarray(0, 4), true));
}

function readUint64(view: DataView, offset: number): number {
  return Number(view.getBigUint64(offset, true));
}

function findDirectoryOffset(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_BYTES;
  const firstOffset = Math.max(0, lastOffset - MAX_COMMENT_BYTES);
  for (let offset = lastOffset; offset >= firstOffset; offset -= 1) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      const directoryOffset = view.getUint32(offset + 16, true);
      if (directoryOffset !== ZIP64_PLACEHOLDER) {
        return directoryOffset;
      }
      const zip64EndRecordOffset = readUint64(view, offset - 12);
      return readUint64(view, zip64EndRecordOffset + 48);
    }
  }
  throw new TrackFileError('damaged', 'the ZIP file is truncated: it has no central directory');
}

/** Returns a reader of 32-bit fields that replaces each placeholder with the next ZIP64 value. */
function createSizeReader(view: DataView, extraFieldsOffset: number): (offset: number) => number {
  let zip64ValueCount = 0;
  return (offset) => {
    const value = view.getUint32(offset, true);
    if (value !== ZIP64_PLACEHOLDER) {
      return value;
    }
    let fieldOffset = extraFieldsOffset;
    while (view.getUint16(fieldOffset, true) !== ZIP64_EXTRA_FIELD_ID) {
      fieldOffset += 4 + view.getUint16(fieldOffset + 2, true);
    }
    const valueOffset = fieldOffset + 4 + 8 * zip64ValueCount;
    zip64ValueCount += 1;
    return readUint64(view, valueOffset);
  };
}

function readDirectory(archive: Uint8Array): ZipEntry[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const entries: ZipEntry[] = [];
  let offset = findDirectoryOffset(view);
  while (view.getUint32(offset, true) === DIRECTORY_HEADER_SIGNATURE) {
    const pathOffset = offset + DIRECTORY_HEADER_BYTES;
    const extraFieldsOffset = pathOffset + view.getUint16(offset + 28, true);
    const readSize = createSizeReader(view, extraFieldsOffset);
    const byteCount = readSize(offset + 24);
    const compressedByteCount = readSize(offset + 20);
    const localHeaderOffset = readSize(offset + 42);
    const contentOffset =
      localHeaderOffset +
      LOCAL_HEADER_BYTES +
      view.getUint16(localHeaderOffset + 26, true) +
      view.getUint16(localHeaderOffset + 28, true);
    entries.push({
      path: strFromU8(archive.subarray(pathOffset, extraFieldsOffset)),
      isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
      method: view.getUint16(offset + 10, true),
      crc32: view.getInt32(offset + 16, true),
      byteCount,
      compressedContent: archive.subarray(contentOffset, contentOffset + compressedByteCount),
    });
    offset =
      extraFieldsOffset + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  if (![END_RECORD_SIGNATURE, ZIP64_END_RECORD_SIGNATURE].includes(view.getUint32(offset, true))) {
    throw new TrackFileError('damaged', `invalid ZIP directory header at offset=${offset}`);
  }
  return entries;
}

/** Lists the entries without decompressing any. */
export function listZipEntries(archive: Uint8Array): ZipEntry[] {
  const entries = runDecoder('ZIP directory', () => readDirectory(archive));
  if (sum(entries, (entry) => entry.compressedContent.length) > archive.length) {
    throw new TrackFileError('damaged', 'the ZIP entries overlap');
  }
  return entries;
}

export function extractZipEntry(entry: ZipEntry): Uint8Array {
  const { path, isEncrypted, method, byteCount, compressedContent } = entry;
  if (isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(method)) {
    throw new TrackFileError(
      'unsupported_format',
      `ZIP entry ${path} has isEncrypted=${isEncrypted}, method=${method}`,
    );
  }
  checkByteCount(Math.max(byteCount, compressedContent.length));
  const content =
    method === STORED_METHOD
      ? compressedContent
      : runDecoder('ZIP entry', () => decompressDeflate(compressedContent, byteCount));
  if (computeCrc32(content) !== entry.crc32) {
    throw new TrackFileError('damaged', `ZIP entry ${path} does not match its CRC-32`);
  }
  return content;
}
