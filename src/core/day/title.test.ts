import { normalizeTitle } from './title';

test('joins pasted lines', () => {
  expect(normalizeTitle(' Powder\r\nday\t')).toBe('Powder day');
});

test('removes half of an emoji that a length limit left behind', () => {
  expect(normalizeTitle('Powder 🎿🎿'.slice(0, -1))).toBe('Powder 🎿');
});

test('counts an emoji as one character', () => {
  expect(normalizeTitle('🎿'.repeat(100))).toBe('🎿'.repeat(100));
});

test('refuses a title above the limit', () => {
  expect(() => normalizeTitle('a'.repeat(101))).toThrow('MAX_TITLE_LENGTH=100');
});
