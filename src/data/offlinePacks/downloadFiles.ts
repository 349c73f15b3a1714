import { ServerUnreachableError } from '@core/errors/requestErrors';
import { MS_PER_SECOND } from '@core/time/constants';

import type { PackContext } from './packContext';
import { FileRequestError, retryRequest, throwIfAborted, waitForTimeout } from './retry';

/** All users share the 30 requests per second of a Yandex API key. */
const MAX_REQUESTS_PER_SECOND = 5;
const REQUEST_TIMEOUT_MS = 30_000;
const DEFAULT_RETRY_AFTER_SEC = 30;
const MAX_RETRY_AFTER_SEC = 300;

export interface RemoteFile {
  url: string;
  path: string;
}

function throwUnreachable(cause: unknown): never {
  throw new ServerUnreachableError(cause);
}

function getRetryAfterMs(response: Response): number {
  const retryAfterSec = Number(response.headers.get('Retry-After')) || DEFAULT_RETRY_AFTER_SEC;
  return Math.min(retryAfterSec, MAX_RETRY_AFTER_SEC) * MS_PER_SECOND;
}

/**
 * Null if the host has no file at `url`. Bypasses the API client, so that the session token never
 * reaches a tile host.
 */
export async function fetchFile(
  { services, signal }: PackContext,
  url: string,
): Promise<ArrayBuffer | null> {
  const requestSignal = AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]);
  // A decompressed response loses Content-Length, which is how a truncated body is detected.
  const request = new Request(url, { headers: { 'Accept-Encoding': 'identity' } });
  const response = await services.network
    .fetch(request, { signal: requestSignal })
    .catch(throwUnreachable);
  const { status } = response;
  // Tile servers respond with these outside their coverage.
  if (status === 204 || status === 404) {
    return null;
  }
  if (!response.ok) {
    throw new FileRequestError(status, status === 429 ? getRetryAfterMs(response) : 0);
  }
  if (response.headers.get('Content-Type')?.startsWith('text/html')) {
    throwUnreachable(new Error('Content-Type is text/html, as from a captive portal'));
  }
  return response.arrayBuffer().catch(throwUnreachable);
}

async function downloadFile(context: PackContext, { url, path }: RemoteFile): Promise<void> {
  const content = await fetchFile(context, url);
  throwIfAborted(context.signal);
  if (content !== null) {
    await context.services.fileStore.writeFile(path, new Uint8Array(content));
  }
}

async function downloadBatch(context: PackContext, files: RemoteFile[]): Promise<void> {
  const sizes = await Promise.all(
    files.map(({ path }) => context.services.fileStore.getFileSizeBytes(path)),
  );
  const missingFiles = files.filter((_file, index) => sizes[index] === null);
  throwIfAborted(context.signal);
  if (missingFiles.length > 0) {
    const downloads = missingFiles.map((file) => downloadFile(context, file));
    // Every write settles before an error propagates, so none can follow a directory's deletion.
    await Promise.allSettled([...downloads, waitForTimeout(MS_PER_SECOND, context.signal)]);
    await Promise.all(downloads);
  }
}

/** Skips existing files, so a repeated call resumes. `onProgress` receives a value in (0, 1]. */
export async function downloadFiles(
  context: PackContext,
  files: RemoteFile[],
  onProgress?: (progress: number) => void,
): Promise<void> {
  for (let index = 0; index < files.length; index += MAX_REQUESTS_PER_SECOND) {
    const batch = files.slice(index, index + MAX_REQUESTS_PER_SECOND);
    await retryRequest(() => downloadBatch(context, batch), context.signal);
    onProgress?.((index + batch.length) / files.length);
  }
}
