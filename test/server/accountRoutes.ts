import { randomUUID } from 'node:crypto';

import type { InMemoryServer } from './inMemoryServer';
import { HttpError } from './routing';
import { checkRange, checkTextLength } from './validation';

export function addAccountRoutes(server: InMemoryServer) {
  server.addPublicRoute('post', '/auth/session', async ({ readBody }) => {
    const { code } = await readBody();
    const user = [...server.users.values()].find((other) => other.authorizationCode === code);
    if (!user) {
      throw new HttpError(400, 'invalid_grant');
    }
    const token = randomUUID();
    server.sessions.set(token, user.id);
    return { token, profile: user.profile };
  });

  server.addRoute('delete', '/auth/session', ({ token }) => {
    server.sessions.delete(token);
  });

  server.addRoute('get', '/me', ({ user }) => user.profile);

  server.addRoute('put', '/me', async ({ user, readBody }) => {
    const changes = await readBody();
    if (changes.displayName !== undefined) {
      checkTextLength(changes.displayName, 2, 30);
    }
    if (typeof changes.weightKg === 'number') {
      checkRange(changes.weightKg, 30, 250);
    }
    user.profile = { ...user.profile, ...changes };
    server.events.publishEvent(user.id, 'profile');
    return user.profile;
  });

  server.addRoute('delete', '/me', ({ user }) => {
    server.users.delete(user.id);
  });
}
