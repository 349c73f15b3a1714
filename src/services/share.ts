export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

/** Opens the system share sheet. */
export interface ShareService {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
