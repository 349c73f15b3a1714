export interface CryptoService {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** SHA-256 of the UTF-8 bytes of `text`. */
  computeSha256(text: string): Promise<Uint8Array>;
}
