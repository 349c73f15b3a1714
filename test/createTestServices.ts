import type { Services } from '@services/services';

import { FakeAuthBrowser } from './fakes/fakeAuthBrowser';
import { FakeClock } from './fakes/fakeClock';
import { FakeDevice } from './fakes/fakeDevice';
import { FakeNetwork, type FakeServer } from './fakes/fakeNetwork';
import { FakeShare } from './fakes/fakeShare';
import { createMemoryDatabase } from './fakes/memoryDatabase';
import { MemoryKeyValueStore, MemoryTokenStore } from './fakes/memoryStorage';
import { nodeCrypto } from './fakes/nodeCrypto';

/** One simulated phone. Its storage outlives the app instances created from it. */
export function createTestServices(server: FakeServer) {
  return {
    apiUrl: 'https://api.firnline.test',
    authBrowser: new FakeAuthBrowser(),
    clock: new FakeClock(),
    crypto: nodeCrypto,
    database: createMemoryDatabase(),
    device: new FakeDevice(),
    keyValueStore: new MemoryKeyValueStore(),
    network: new FakeNetwork(server),
    share: new FakeShare(),
    tokenStore: new MemoryTokenStore(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
