import { getWeightLimits, isValidWeight, parseWeightKg } from './weight';

test.each(['72.5', '72,5', ' 72,50 ', '72,5 kg'])('"%s" is 72.5 kg', (text) => {
  expect(parseWeightKg(text, 'metric')).toBe(72.5);
});

test('pounds are converted without rounding', () => {
  expect(parseWeightKg('160', 'imperial')).toBeCloseTo(72.5747792, 7);
});

test('blank text clears the weight', () => {
  expect(parseWeightKg(' ', 'metric')).toBeNull();
});

test.each(['', '30', '250', '72,'])('"%s" is a valid metric weight', (text) => {
  expect(isValidWeight(parseWeightKg(text, 'metric'))).toBe(true);
});

test.each(['29.9', '250,1', '-72', '1e2', '0x48', '7,2,5', '160 lb', 'kg'])(
  '"%s" is not a valid metric weight',
  (text) => {
    expect(isValidWeight(parseWeightKg(text, 'metric'))).toBe(false);
  },
);

test('the limits in pounds lie inside the limits in kilograms', () => {
  expect(getWeightLimits('imperial')).toEqual({ min: 67, max: 551 });
});
