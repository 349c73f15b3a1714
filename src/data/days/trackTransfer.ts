import { strToU8 } from 'fflate';

import { concatenateChunks } from '@core/trackFile/compression';
import type { AccountContext } from '@data/accountContext';
import { unwrapResponse } from '@data/api/client';

/** FormData takes a file only as a Blob, which React Native cannot build from bytes. */
function encodeMultipartBody(fileName: string, content: Uint8Array, boundary: string): Uint8Array {
  const header = strToU8(
    `--${boundary}\r\n` +
      `Content-Disposition: form-data; name="track"; filename="${fileName}"\r\n` +
      'Content-Type: application/gzip\r\n\r\n',
  );
  const footer = strToU8(`\r\n--${boundary}--\r\n`);
  return concatenateChunks([header, content, footer]);
}

export async function uploadTrack(
  { api, services }: AccountContext,
  dayId: string,
  content: Uint8Array,
): Promise<void> {
  const boundary = services.crypto.createUuid();
  await unwrapResponse(
    api.PUT('/days/{day_id}/track', {
      params: { path: { day_id: dayId } },
      headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      body: { track: 'track.json.gz' },
      bodySerializer: ({ track: fileName }) => encodeMultipartBody(fileName, content, boundary),
    }),
  );
}

export async function downloadTrack({ api }: AccountContext, dayId: string): Promise<Uint8Array> {
  const content = await unwrapResponse(
    api.GET('/days/{day_id}/track', {
      params: { path: { day_id: dayId } },
      parseAs: 'arrayBuffer',
    }),
  );
  return new Uint8Array(content);
}
