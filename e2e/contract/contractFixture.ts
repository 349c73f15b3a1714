import { randomUUID } from 'node:crypto';

import { test as base } from '@playwright/test';

import type { AccountContext } from '@data/accountContext';
import { createTestAccountContext } from '@test/createTestAccountContext';
import { createTestServices } from '@test/createTestServices';
import { addFriendRoutes } from '@test/server/friendRoutes';
import { InMemoryServer } from '@test/server/inMemoryServer';

import { createLogin } from '../../dev/seed/createLogin';
import { API_URL } from '../support/urls';

const SERVER_KINDS = ['in-memory', 'real'] as const;

interface ContractFixtures {
  serverKind: (typeof SERVER_KINDS)[number];
  createAccount(): Promise<AccountContext>;
  account: AccountContext;
}

async function createRealAccount() {
  const email = `skier-${randomUUID()}@example.com`;
  const session = await createLogin(API_URL, { email, displayName: 'Skier' });
  const services = { ...createTestServices({ handleRequest: fetch }), apiUrl: API_URL };
  return createTestAccountContext(services, session);
}

function createInMemoryAccount(server: InMemoryServer) {
  const { id, token } = server.addUser();
  return createTestAccountContext(createTestServices(server), { userId: id, token });
}

export const test = base.extend<ContractFixtures>({
  serverKind: ['real', { option: true }],
  createAccount({ serverKind }, provide) {
    const server = new InMemoryServer();
    addFriendRoutes(server);
    return provide(serverKind === 'real' ? createRealAccount : () => createInMemoryAccount(server));
  },
  account: async ({ createAccount }, provide) => provide(await createAccount()),
});

/** Declares the same tests for the in-memory server and for the real one. */
export function describeEachServer(declareTests: () => void) {
  for (const serverKind of SERVER_KINDS) {
    test.describe(`${serverKind} server`, () => {
      test.use({ serverKind });
      declareTests();
    });
  }
}
