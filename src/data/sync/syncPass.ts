import { getRefusalCode, isOutage } from './failures';
import type { SyncQueue, SyncTask } from './syncQueue';
import type { RecordSync, RecordType } from './types';

/** One timeout can be a large track on a slow link. A second one ends the pass. */
const MAX_OUTAGE_COUNT = 2;

export interface SyncPassContext {
  signal: AbortSignal;
  queue: SyncQueue;
  /** The types that can have changes on the server. */
  staleTypes: Set<RecordType>;
  recordSyncs: Record<RecordType, RecordSync>;
  runMapAnalysis(dayId: string): Promise<void>;
  notifySubscribers(type: RecordType, ids: string[]): Promise<void>;
}

async function runTask(context: SyncPassContext, { type, id }: SyncTask): Promise<void> {
  const { queue } = context;
  const task = queue.findTask(type, id);
  // An edit during the request replaces the task, and its replacement must stay in the queue.
  const isCurrent = (): boolean => queue.findTask(type, id) === task;
  try {
    await (type === 'mapAnalysis'
      ? context.runMapAnalysis(id)
      : context.recordSyncs[type].pushRecord(id));
    if (isCurrent()) {
      queue.removeTask({ type, id });
    }
  } catch (error) {
    const refusalCode = getRefusalCode(error);
    if (isCurrent()) {
      // At the end of the queue, a task that always times out cannot block the others.
      queue.addTask({ type, id, refusalCode: refusalCode ?? task?.refusalCode });
    }
    if (refusalCode === undefined) {
      throw error;
    }
  } finally {
    if (type !== 'mapAnalysis') {
      await context.notifySubscribers(type, [id]);
    }
  }
}

async function pullChanges(context: SyncPassContext, type: RecordType): Promise<void> {
  // Cleared first, so that an event during the request marks the type as stale again.
  context.staleTypes.delete(type);
  try {
    let hasMore = true;
    while (hasMore) {
      const page = await context.recordSyncs[type].pullPage();
      page.deletedIds.forEach((id) => context.queue.removeTask({ type, id }));
      await context.notifySubscribers(type, [...page.updatedIds, ...page.deletedIds]);
      hasMore = page.hasMore;
    }
  } catch (error) {
    context.staleTypes.add(type);
    throw error;
  }
}

/** Uploads, downloads, then looks up areas. What fails stays in the queue or in `staleTypes`. */
export async function runSyncPass(context: SyncPassContext, tasks: SyncTask[]): Promise<void> {
  const uploads = tasks.filter((task) => task.type !== 'mapAnalysis');
  const mapAnalyses = tasks.filter((task) => task.type === 'mapAnalysis');
  const steps = [
    ...uploads.map((task) => () => runTask(context, task)),
    ...[...context.staleTypes].map((type) => () => pullChanges(context, type)),
    ...mapAnalyses.map((task) => () => runTask(context, task)),
  ];

  let outageCount = 0;
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      if (isOutage(error)) {
        outageCount += 1;
      } else if (!context.signal.aborted) {
        console.error(error);
      }
    }
    if (outageCount === MAX_OUTAGE_COUNT || context.signal.aborted) {
      return;
    }
  }
}
