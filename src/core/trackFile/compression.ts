import { Gunzip, Inflate, ZipPassThrough } from 'fflate';

import { checkByteCount } from './limits';
import { runDecoder, TrackFileError } from './trackFileError';

/** DEFLATE expands at most 1,032 times, so one chunk inflates to less than 9 MB. */
const INPUT_CHUNK_BYTES = 8 * 1024;

/** Twice the largest stored block, which is the longest valid input that yields no output. */
const MAX_PENDING_INPUT_BYTES = 128 * 1024;

const GZIP_TRAILER_BYTES = 8;

export function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns a signed 32-bit integer. fflate exposes its CRC-32 only through ZIP entries. */
export function computeCrc32(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc;
}

/** Decompresses in chunks, so that `checkOutputSize` can abort a decompression bomb by throwing. */
function decompressInChunks(
  stream: Gunzip | Inflate,
  input: Uint8Array,
  checkOutputSize: (byteCount: number) => void,
): Uint8Array {
  const chunks: Uint8Array[] = [];
  let outputByteCount = 0;
  let pendingByteCount = 0;
  stream.ondata = (chunk) => {
    if (chunk.length > 0) {
      outputByteCount += chunk.length;
      checkOutputSize(outputByteCount);
      chunks.push(chunk);
      pendingByteCount = 0;
    }
  };
  for (let start = 0; start < input.length; start += INPUT_CHUNK_BYTES) {
    const end = start + INPUT_CHUNK_BYTES;
    pendingByteCount += INPUT_CHUNK_BYTES;
    stream.push(input.subarray(start, end), end >= input.length);
    if (pendingByteCount > MAX_PENDING_INPUT_BYTES) {
      throw new TrackFileError('damaged', `compressed data at offset=${start} yields no output`);
    }
  }
  return concatenateChunks(chunks);
}

export function isGzip(content: Uint8Array): boolean {
  return content[0] === 0x1f && content[1] === 0x8b;
}

export function decompressGzip(content: Uint8Array): Uint8Array {
  return runDecoder('gzip', () => {
    const output = decompressInChunks(new Gunzip(), content, checkByteCount);
    const view = new DataView(content.buffer, content.byteOffset, content.byteLength);
    if (computeCrc32(output) !== view.getInt32(content.length - GZIP_TRAILER_BYTES, true)) {
      throw new TrackFileError('damaged', 'the gzip data does not match its CRC-32');
    }
    return output;
  });
}

export function decompressDeflate(content: Uint8Array, declaredByteCount: number): Uint8Array {
  return decompressInChunks(new Inflate(), content, (byteCount) => {
    if (byteCount > declaredByteCount) {
      throw new TrackFileError('damaged', `output exceeds declaredByteCount=${declaredByteCount}`);
    }
  });
}
