import type { SharedFile, ShareService } from '@services/share';

export class FakeShare implements ShareService {
  sharedMessages: string[] = [];
  sharedFiles: SharedFile[] = [];

  async shareText(message: string) {
    this.sharedMessages.push(message);
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}
