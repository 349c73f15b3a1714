/** The logo, in a 64 × 64 box. */
export const LOGO = {
  mountainPath: 'M5 52L27 11l11 19 6-8 15 30',
  trackPath: 'M27 25c-9 7 9 10 3 16s-11 7-3 13',
  strokeWidth: 4.5,
} as const;
