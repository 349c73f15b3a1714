/** Mobile networks treat it as an emergency call in every country. */
const DEFAULT_EMERGENCY_NUMBER = '112';

/** By ISO 3166-1 alpha-2 code. Where services have separate numbers, this is the ambulance. */
const NUMBERS_BY_COUNTRY: Record<string, string> = {
  AM: '911',
  AR: '911',
  AU: '000',
  CA: '911',
  CL: '131',
  CN: '120',
  GB: '999',
  IR: '115',
  JP: '119',
  KR: '119',
  NO: '113',
  NZ: '111',
  US: '911',
};

export function getEmergencyNumber(countryCode: string | null): string {
  return NUMBERS_BY_COUNTRY[countryCode ?? ''] ?? DEFAULT_EMERGENCY_NUMBER;
}
