import type { TFunction } from 'i18next';

const REFUSAL_REASONS: Partial<Record<string, 'tooLarge' | 'invalidTrack'>> = {
  body_too_large: 'tooLarge',
  track_too_large: 'tooLarge',
  invalid_track: 'invalidTrack',
};

/** Explains why a day is not backed up. `code` is the server's error code. */
export function getRefusalMessage(code: string, t: TFunction): string {
  return t(`logbook.backupRefused.${REFUSAL_REASONS[code] ?? 'unknown'}`);
}
