import type { SqlDatabase } from '@services/sqlDatabase';

export class FakeLocation {
  constructor(readonly database: SqlDatabase) {}
}
