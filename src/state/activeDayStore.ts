import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ActiveDay } from '@core/day/types';
import type { TrackPoint } from '@core/track/types';
import type { AccountContext } from '@data/accountContext';
import type { AreaCatalog } from '@data/areas/areaCatalog';
import {
  createActiveDay,
  pauseActiveDay,
  pauseInterruptedDay,
  readActiveDay,
  readActiveDayPoints,
  resumeActiveDay,
  startSegment,
} from '@data/days/activeDayRepository';
import { finishActiveDay } from '@data/days/dayCreation';
import type { SyncEngine } from '@data/sync/syncEngine';
import type { UserScope } from '@data/sync/types';
import { getUserScope, runUserTransaction } from '@data/sync/userScope';

/** The stored state of a recording. The location feed is not its concern. */
interface ActiveDayState {
  activeDay: ActiveDay | null;
  /** Keeps the active day if there is one. */
  startDay(): Promise<void>;
  pauseDay(): Promise<void>;
  /** For crash recovery: the time after the last point does not count as recorded. */
  pauseInterruptedDay(): Promise<void>;
  resumeDay(): Promise<void>;
  /** A pause and a resume in one transaction. */
  startSegment(): Promise<void>;
  /** The stored points later than `afterT`, or all of them, in time order. */
  readPoints(afterT?: number): Promise<TrackPoint[]>;
  /** Resolves with the day's id, or with null if it had fewer than 2 points and was discarded. */
  finishDay(options: { shouldExportHealth: boolean }): Promise<string | null>;
}

export type ActiveDayStore = StoreApi<ActiveDayState>;

export async function loadActiveDayStore(
  context: AccountContext,
  engine: SyncEngine,
  areaCatalog: AreaCatalog,
): Promise<ActiveDayStore> {
  const { clock, crypto } = context.services;
  const readScope = getUserScope(context);
  // A resume during the analysis would store fixes that the finished day then lacks.
  const mutex = new Mutex();

  async function reloadActiveDay(): Promise<void> {
    store.setState({ activeDay: await readActiveDay(readScope) });
  }

  function runTransition(
    transition: (scope: UserScope, now: number) => Promise<void>,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      await runUserTransaction(context, (scope) => transition(scope, clock.getTime()));
      await reloadActiveDay();
    });
  }

  function createDay(scope: UserScope, startedAt: number): Promise<void> {
    const utcOffsetMin = clock.getUtcOffsetMin(startedAt);
    return createActiveDay(scope, { id: crypto.createUuid(), startedAt, utcOffsetMin });
  }

  const store = createStore<ActiveDayState>(() => ({
    activeDay: null,
    startDay: () => runTransition(createDay),
    pauseDay: () => runTransition(pauseActiveDay),
    pauseInterruptedDay: () => runTransition(pauseInterruptedDay),
    resumeDay: () => runTransition(resumeActiveDay),
    startSegment: () => runTransition(startSegment),
    readPoints: (afterT) => readActiveDayPoints(readScope, afterT),
    finishDay: (options) =>
      mutex.runExclusive(async () => {
        try {
          const dayId = await finishActiveDay(context, areaCatalog, options);
          if (dayId !== null) {
            await engine.enqueueAnalyzedDay(dayId);
          }
          return dayId;
        } finally {
          await reloadActiveDay();
        }
      }),
  }));

  await reloadActiveDay();
  return store;
}
