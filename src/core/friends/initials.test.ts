import { getInitials } from './initials';

test.each([
  ['Snow Owl', 'SO'],
  ['ibex', 'I'],
  ['  very  fast marmot ', 'VM'],
  ['z\u030Celva', 'Ž'],
  ['🎿 Fox', '🎿F'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
