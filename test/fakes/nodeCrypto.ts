import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { CryptoService } from '@services/crypto';

export const nodeCrypto: CryptoService = {
  createUuid: () => randomUUID(),
  getRandomBytes: (byteCount) => randomBytes(byteCount),
  computeSha256: async (text) => createHash('sha256').update(text).digest(),
};
