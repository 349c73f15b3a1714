/** Persistent files. Paths are relative, with `/` as the separator. */
export interface FileStore {
  /** The URI from which the map view reads `path`, without a trailing slash. Do not persist it. */
  getDirectoryUri(path: string): string;
  /** Creates parent directories. The file appears only when it is complete. */
  writeFile(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  readText(path: string): Promise<string>;
  /** Returns null for a missing file. */
  getFileSizeBytes(path: string): Promise<number | null>;
  /** Returns the names of the direct children; none for a missing directory. */
  listDirectory(path: string): Promise<string[]>;
  /** Recursive. A missing directory is not an error. */
  deleteDirectory(path: string): Promise<void>;
}
