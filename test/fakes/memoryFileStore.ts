import type { FileStore } from '@services/fileStore';

export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Buffer>();
  isFull = false;

  getDirectoryUri = (path: string) => `memory://${path}`;

  async writeFile(path: string, content: string | Uint8Array) {
    if (this.isFull) {
      throw new Error('No space left on device');
    }
    this.files.set(path, Buffer.from(content));
  }

  async readText(path: string) {
    const content = this.files.get(path);
    if (!content) {
      throw new Error(`No file at path=${path}`);
    }
    return content.toString();
  }

  async getFileSizeBytes(path: string) {
    return this.files.get(path)?.byteLength ?? null;
  }

  async listDirectory(path: string) {
    const relativePaths = this.listFiles(path).map((filePath) => filePath.slice(path.length + 1));
    return [...new Set(relativePaths.flatMap((relativePath) => relativePath.split('/', 1)))];
  }

  async deleteDirectory(path: string) {
    this.listFiles(path).forEach((filePath) => this.files.delete(filePath));
  }

  private listFiles(directoryPath: string) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }
}
