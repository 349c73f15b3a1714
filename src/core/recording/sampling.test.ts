import { dropFixesBeforeStart, sampleFixes } from './sampling';

function buildFixes(...timestamps: number[]) {
  return timestamps.map((t) => ({ t, lat: 46, lon: 14, altM: 2000, accuracyM: 5, speedMs: 0 }));
}

test('keeps every fix of a 1 Hz feed with jitter', () => {
  const fixes = buildFixes(0, 940, 2010, 2960);

  expect(sampleFixes(fixes, -Infinity)).toEqual(fixes);
});

test('reduces a faster feed to one fix a second', () => {
  expect(sampleFixes(buildFixes(500, 1000, 1500, 2000), 0)).toEqual(buildFixes(1000, 2000));
});

test('orders a batch', () => {
  expect(sampleFixes(buildFixes(2000, 1000), 0)).toEqual(buildFixes(1000, 2000));
});

test('keeps the fixes after one with a future timestamp', () => {
  expect(sampleFixes(buildFixes(1000), 9_000_000)).toEqual(buildFixes(1000));
});

test('drops fixes cached before the feed started', () => {
  const fixes = buildFixes(1000, 60_200);

  expect(dropFixesBeforeStart(fixes, { feedStartedAt: 60_000, now: 60_300 })).toEqual(
    buildFixes(60_200),
  );
});

test('keeps later fixes when the device clock is ahead of the receiver', () => {
  const fixes = buildFixes(1000);

  expect(dropFixesBeforeStart(fixes, { feedStartedAt: 60_000, now: 65_000 })).toEqual(fixes);
});
