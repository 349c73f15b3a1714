import { parseDisplayName } from './displayName';

test('trims a name and replaces its control characters', () => {
  expect(parseDisplayName(' Snow\tOwl ')).toBe('Snow Owl');
});

test.each(['', ' A ', '🎿', 'a'.repeat(31), 'a'.repeat(500)])('refuses "%s"', (text) => {
  expect(parseDisplayName(text)).toBeNull();
});

test('counts code points', () => {
  expect(parseDisplayName('🎿'.repeat(30))).toBe('🎿'.repeat(30));
});
