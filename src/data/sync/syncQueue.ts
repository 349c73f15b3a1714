import type { AccountContext } from '@data/accountContext';
import { createUserEntry } from '@data/keyValueEntry';

import type { RecordType } from './types';

/** `mapAnalysis` looks up a day's area on the server; the other types upload a record. */
type TaskType = RecordType | 'mapAnalysis';

export interface SyncTask {
  type: TaskType;
  id: string;
  /** The error code with which the server refused the last attempt. */
  refusalCode?: string;
}

/** Holds at most one task for each type and id. */
export interface SyncQueue {
  listTasks(): SyncTask[];
  findTask(type: TaskType, id: string): SyncTask | undefined;
  /** Appends `task`, replacing its predecessor. */
  addTask(task: SyncTask): void;
  removeTask(task: SyncTask): void;
}

const SELECT_TASKS = `
  SELECT DISTINCT 'profile' AS type, user_id AS id FROM profile_changes WHERE user_id = ?1
  UNION ALL SELECT record_type, id FROM unsynced_deletions WHERE user_id = ?1
  UNION ALL SELECT 'days', id FROM days WHERE user_id = ?1 AND unsynced_change_count > 0
  UNION ALL SELECT 'plannedRoutes', id FROM planned_routes
    WHERE user_id = ?1 AND unsynced_change_count > 0
  UNION ALL SELECT 'mapAnalysis', id FROM days WHERE user_id = ?1 AND map_source != 'server'`;

function getTaskKey({ type, id }: SyncTask): string {
  return `${type}:${id}`;
}

/** SQLite decides which tasks exist. The stored queue adds their order and refusals. */
function reconcileTasks(requiredTasks: SyncTask[], storedTasks: SyncTask[]): Map<string, SyncTask> {
  const tasks = new Map(requiredTasks.map((task) => [getTaskKey(task), task]));
  for (const task of storedTasks) {
    if (tasks.delete(getTaskKey(task))) {
      tasks.set(getTaskKey(task), task);
    }
  }
  return tasks;
}

export async function loadSyncQueue(context: AccountContext): Promise<SyncQueue> {
  const queueEntry = createUserEntry<SyncTask[]>(context, 'syncQueue');
  const tasks = reconcileTasks(
    await context.services.database.queryRows<SyncTask>(SELECT_TASKS, [context.userId]),
    (await queueEntry.readValue()) ?? [],
  );

  function saveQueue(): void {
    // A failed write loses nothing, because the next launch rebuilds the queue from SQLite.
    queueEntry.writeValue([...tasks.values()]).catch(console.error);
  }

  return {
    listTasks: () => [...tasks.values()],
    findTask: (type, id) => tasks.get(getTaskKey({ type, id })),
    addTask(task) {
      tasks.delete(getTaskKey(task));
      tasks.set(getTaskKey(task), task);
      saveQueue();
    },
    removeTask(task) {
      if (tasks.delete(getTaskKey(task))) {
        saveQueue();
      }
    },
  };
}
