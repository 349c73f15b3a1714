import type { InMemoryServer } from './inMemoryServer';

export function addFriendRoutes(_server: InMemoryServer) {
  return {};
}
