import { detectLanguage, resolveLocale } from './language';

test('detects the first supported language', () => {
  expect(detectLanguage(['pl-PL', 'sl-SI', 'en-US'])).toBe('sl');
});

test('falls back to English', () => {
  expect(detectLanguage(['ja-JP'])).toBe('en');
});

test('keeps the region of the device for its own language only', () => {
  expect(resolveLocale('de', ['de-CH'])).toBe('de-CH');
  expect(resolveLocale('hr', ['de-CH'])).toBe('hr');
});
