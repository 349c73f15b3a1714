export const LANGUAGES = ['en', 'sl', 'hr', 'de', 'it', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export type UnitSystem = 'metric' | 'imperial';

export interface Profile {
  id: string;
  email: string;
  /** Null until profile setup is complete. */
  displayName: string | null;
  units: UnitSystem;
  weightKg: number | null;
  healthExport: boolean;
  locale: Language;
  createdAt: number;
}
