import { HttpError } from './routing';

export const PAGE_SIZE = 50;

/** One user's records of one type, with tombstones and a change feed. */
export class RecordTable<Record extends { id: string }> {
  /** In revision order. A null `record` is a tombstone. */
  private readonly rows = new Map<string, { revision: number; record: Record | null }>();
  private revision = 0;

  listRecords() {
    return [...this.rows.values()].flatMap(({ record }) => (record ? [record] : []));
  }

  findRecord(id: string) {
    const record = this.rows.get(id)?.record;
    if (record === null) {
      throw new HttpError(410, 'record_deleted');
    }
    return record;
  }

  saveRecord(record: Record) {
    this.writeRow(record.id, record);
    return record;
  }

  deleteRecord(id: string) {
    this.writeRow(id, null);
  }

  listChanges(cursor: string | null) {
    const changes = [...this.rows].filter(([, { revision }]) => revision > Number(cursor));
    const page = changes.slice(0, PAGE_SIZE);
    return {
      records: page.flatMap(([, { record }]) => (record ? [record] : [])),
      deletedIds: page.flatMap(([id, { record }]) => (record ? [] : [id])),
      cursor: String(page.at(-1)?.[1].revision ?? Number(cursor)),
      hasMore: changes.length > PAGE_SIZE,
    };
  }

  private writeRow(id: string, record: Record | null) {
    this.revision += 1;
    this.rows.delete(id);
    this.rows.set(id, { revision: this.revision, record });
  }
}
