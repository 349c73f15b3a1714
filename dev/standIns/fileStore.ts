import type { FileStore } from '@services/fileStore';

export const FILE_STORE_SCHEME = 'filestore';
const URI_PREFIX = `${FILE_STORE_SCHEME}://`;
const CACHE_NAME = 'firnline-files';
/** The Cache API accepts only HTTP URLs as keys. They are never requested. */
const CACHE_KEY_PREFIX = 'https://files.invalid/';

async function findFile(path: string): Promise<Response | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return cache.match(CACHE_KEY_PREFIX + path);
}

async function getFile(path: string): Promise<Response> {
  const file = await findFile(path);
  if (!file) {
    throw new Error(`No file at path=${path}`);
  }
  return file;
}

/** Returns the paths of all files below `directoryPath`, relative to it. */
async function listFiles(directoryPath: string): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  const prefix = `${CACHE_KEY_PREFIX}${directoryPath}/`;
  return (await cache.keys())
    .filter(({ url }) => url.startsWith(prefix))
    .map(({ url }) => url.slice(prefix.length));
}

/** Reads a `filestore://` URI. Rejects for a missing file. */
export async function readFileStoreUri(uri: string): Promise<ArrayBuffer> {
  return (await getFile(uri.slice(URI_PREFIX.length))).arrayBuffer();
}

export const browserFileStore: FileStore = {
  getDirectoryUri: (path) => URI_PREFIX + path,

  async writeFile(path, content) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(CACHE_KEY_PREFIX + path, new Response(content));
  },

  readText: async (path) => (await getFile(path)).text(),

  async getFileSizeBytes(path) {
    const file = await findFile(path);
    return file ? (await file.blob()).size : null;
  },

  async listDirectory(path) {
    const relativePaths = await listFiles(path);
    return [...new Set(relativePaths.flatMap((relativePath) => relativePath.split('/', 1)))];
  },

  async deleteDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    const relativePaths = await listFiles(path);
    await Promise.all(
      relativePaths.map((relativePath) =>
        cache.delete(`${CACHE_KEY_PREFIX}${path}/${relativePath}`),
      ),
    );
  },
};
