/** Every mobile phone treats these as emergency numbers. */
const UNIVERSAL_NUMBERS = ['112', '911'];

const NUMBERS_BY_REGION: Record<string, string[]> = {
  US: ['988'],
  CA: ['988'],
  GB: ['999'],
  IE: ['999'],
  AU: ['000'],
  NZ: ['111'],
};

/** 3GPP TS 22.101 lists these for a phone that does not know its country. */
const OTHER_REGION_NUMBERS = ['000', '08', '110', '118', '119', '999'];

/** Emergency calls need the phone's own network and location, so they never use a business line. */
export function isEmergencyNumber(digits: string, region: string): boolean {
  return [...UNIVERSAL_NUMBERS, ...(NUMBERS_BY_REGION[region] ?? OTHER_REGION_NUMBERS)].includes(
    digits,
  );
}
