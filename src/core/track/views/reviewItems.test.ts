import { NO_EDITS } from '../edits';
import type { Exclusion } from '../types';
import { listReviewItems } from './reviewItems';

const DRIVE: Exclusion = {
  reason: 'vehicle',
  startT: 50,
  endT: 60,
  distanceM: 5000,
  verticalM: 100,
  lift: null,
};
const EDITS = { ...NO_EDITS, includedRanges: [{ startT: 10, endT: 20 }] };

test('lists the trim, then the other decisions in order of time', () => {
  const edits = { ...EDITS, trim: { startT: 15, endT: 70 } };

  const items = listReviewItems({ exclusions: [DRIVE], edits });

  expect(items.map(({ reason }) => reason)).toEqual(['trim', 'included', 'vehicle']);
});

test('omits an included range outside the trim', () => {
  const edits = { ...EDITS, trim: { startT: 30, endT: 70 } };

  const items = listReviewItems({ exclusions: [], edits });

  expect(items.map(({ reason }) => reason)).toEqual(['trim']);
});
