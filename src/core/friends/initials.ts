/** The first characters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.normalize().trim().split(/\s+/);
  // Destructuring a string yields code points, so an emoji is not split.
  return [firstWord, ...otherWords.slice(-1)]
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}
