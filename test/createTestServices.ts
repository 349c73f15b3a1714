import type { Services } from '@services/services';

import { FakeAuthBrowser } from './fakes/fakeAuthBrowser';
import { createFakeBilling } from './fakes/fakeBilling';
import { FakeClock } from './fakes/fakeClock';
import { FakeDevice } from './fakes/fakeDevice';
import { FakeFilePicker } from './fakes/fakeFilePicker';
import { FakeHealth } from './fakes/fakeHealth';
import { FakeLocation } from './fakes/fakeLocation';
import { FakeNetwork, type FakeServer } from './fakes/fakeNetwork';
import { FakeShare } from './fakes/fakeShare';
import { createMemoryDatabase } from './fakes/memoryDatabase';
import { MemoryFileStore } from './fakes/memoryFileStore';
import { MemoryKeyValueStore, MemoryTokenStore } from './fakes/memoryStorage';
import { nodeCrypto } from './fakes/nodeCrypto';

/** One simulated phone. Its storage outlives the app instances created from it. */
export function createTestServices(server: FakeServer) {
  const device = new FakeDevice();
  const keyValueStore = new MemoryKeyValueStore();
  const network = new FakeNetwork(server);
  const database = createMemoryDatabase();
  return {
    apiUrl: 'https://api.firnline.test',
    authBrowser: new FakeAuthBrowser(),
    billing: createFakeBilling({ device, keyValueStore, network }),
    clearTileCache: async () => {},
    clock: new FakeClock(),
    crypto: nodeCrypto,
    database,
    device,
    filePicker: new FakeFilePicker(),
    fileStore: new MemoryFileStore(),
    health: new FakeHealth(),
    keyValueStore,
    location: new FakeLocation(database),
    // `renderApp` substitutes the fake map view, which needs React Native.
    MapView: () => null,
    network,
    share: new FakeShare(),
    tokenStore: new MemoryTokenStore(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Every row, key-value entry and file path of the phone, as JSON. */
export async function serializeStorage({ database, fileStore, keyValueStore }: TestServices) {
  const tables = await database.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rows = await Promise.all(
    tables.map(({ name }) => database.queryRows(`SELECT * FROM ${name}`)),
  );
  return JSON.stringify([rows, [...keyValueStore.items], [...fileStore.files.keys()]]);
}
