/** In code points, as the server counts. */
export const MAX_TITLE_LENGTH = 100;

/** Control characters and unpaired surrogates, which the server refuses. */
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}]+/gu;

/** For the title of a day and the name of a planned route. */
export function normalizeTitle(text: string): string {
  const title = text.replace(UNSTORABLE_CHARACTERS, ' ').trim();
  const { length } = Array.from(title);
  if (length > MAX_TITLE_LENGTH) {
    throw new RangeError(`length=${length} exceeds MAX_TITLE_LENGTH=${MAX_TITLE_LENGTH}`);
  }
  return title;
}

/** For a name from a file, whose length must not prevent the import. */
export function truncateTitle(text: string): string {
  // A code point is at most two UTF-16 units. The first cut bounds the array; the second is exact.
  const prefix = text.trim().slice(0, 2 * MAX_TITLE_LENGTH);
  return normalizeTitle(Array.from(prefix).slice(0, MAX_TITLE_LENGTH).join(''));
}
