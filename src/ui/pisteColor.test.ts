import { getPisteColor } from './pisteColor';
import { pisteColors } from './tokens';

test.each([
  ['europe', 'easy', 'blue'],
  ['europe', 'intermediate', 'red'],
  ['north_america', 'easy', 'green'],
  ['north_america', 'intermediate', 'blue'],
  ['japan', 'easy', 'green'],
  ['japan', 'intermediate', 'red'],
] as const)('in %s an %s piste is %s', (convention, difficulty, expected) => {
  expect(getPisteColor({ difficulty, isUngroomed: false }, convention)).toBe(pisteColors[expected]);
});
