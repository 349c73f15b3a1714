import { getBarFractions } from './barFractions';

test('the larger value fills its bar', () => {
  expect(getBarFractions(30, 120)).toEqual([0.25, 1]);
});

test('two zero values give empty bars', () => {
  expect(getBarFractions(0, 0)).toEqual([0, 0]);
});
