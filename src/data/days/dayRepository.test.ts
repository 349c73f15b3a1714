import type { Coordinate } from '@core/geo/types';
import { getUserScope } from '@data/sync/userScope';
import { createTestAccountContext } from '@test/createTestAccountContext';
import { createTestServices } from '@test/createTestServices';
import { buildDay, buildDayAnalysis } from '@test/factories/days';
import { buildPisteLabel, buildRun } from '@test/factories/seasons';
import { InMemoryServer } from '@test/server/inMemoryServer';

import { listBestRuns, listPisteLabels, readThumbnail, saveDay } from './dayRepository';

const THUMBNAIL: Coordinate[][] = [
  [
    [14.53, 46.3],
    [14.531, 46.29],
  ],
];

async function createScopeWithDay() {
  const scope = getUserScope(
    await createTestAccountContext(createTestServices(new InMemoryServer())),
  );
  const runs = [buildRun({ pistes: [buildPisteLabel({ ref: '1' })] })];
  const day = buildDay({ analysis: buildDayAnalysis({ runs, thumbnail: THUMBNAIL }) });
  await saveDay(scope, day);
  return { scope, day };
}

test('reads the thumbnail of a day', async () => {
  const { scope, day } = await createScopeWithDay();

  expect(await readThumbnail(scope, day.id)).toEqual(THUMBNAIL);
});

test('a new analysis replaces the piste labels', async () => {
  const { scope, day } = await createScopeWithDay();
  const run = buildRun({ pistes: [buildPisteLabel({ ref: '2' })] });

  await saveDay(scope, { ...day, analysis: buildDayAnalysis({ runs: [run] }) });

  expect(await listPisteLabels(scope, [day.id])).toEqual(run.pistes);
});

test('another user of the device gets none of the best runs', async () => {
  const { scope } = await createScopeWithDay();

  expect(await listBestRuns({ ...scope, userId: 'user-2' })).toEqual([]);
});
