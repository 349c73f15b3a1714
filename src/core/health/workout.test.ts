import { buildDay, buildDayAnalysis } from '@test/factories/days';

import { createWorkout } from './workout';

const DAY = buildDay({ analysis: buildDayAnalysis({ movingSec: 9000, distanceM: 31_200 }) });

test('a workout has the times and the distance of its day', () => {
  expect(createWorkout(DAY, 72)).toMatchObject({
    dayId: DAY.id,
    startedAt: DAY.startedAt,
    endedAt: DAY.endedAt,
    distanceM: 31_200,
  });
});

test('2.5 hours of moving time at 72 kg are 1,080 kcal', () => {
  expect(createWorkout(DAY, 72).energyKcal).toBe(1080);
});

test('energy is omitted without a weight', () => {
  expect(createWorkout(DAY, null).energyKcal).toBeNull();
});
