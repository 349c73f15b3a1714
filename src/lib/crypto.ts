import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';

import type { CryptoService } from '@services/crypto';

export const expoCrypto: CryptoService = {
  createUuid: randomUUID,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async (text) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new TextEncoder().encode(text))),
};
