import type { GeoName } from './geoname';

/** The digits that postcodes begin with in each region, by GeoNames' code for it. */
const BY_REGION: Record<string, Record<string, string>> = {
  DE: {
    '01': '68 69 7 88 89 97',
    '02': '63 8 9',
    '03': '27 28',
    '04': '20 21 22',
    '05': '3 55 6',
    '06': '19 2 3 48 49',
    '07': '3 4 5',
    '08': '5 65 66 67 76',
    '09': '66',
    '10': '2',
    '11': '01 03 04 1',
    '12': '17 18 19 23',
    '13': '0',
    '14': '06 29 38 39',
    '15': '04 07 36 37 96 98 99',
    '16': '1',
  },
  IT: {
    '01': '64 65 66 67',
    '02': '75 85',
    '03': '87 88 89',
    '04': '80 81 82 83 84',
    '05': '29 40 41 42 43 44 47 48',
    '06': '33 34',
    '07': '00 01 02 03 04',
    '08': '16 17 18 19',
    '09': '2 46',
    '10': '60 61 62 63',
    '11': '86',
    '12': '10 12 13 14 15 28',
    '13': '70 71 72 73 74 76',
    '14': '07 08 09',
    '15': '9',
    '16': '5',
    '17': '38 39',
    '18': '05 06',
    '19': '11',
    '20': '30 31 32 35 36 37 45',
  },
};

/** The prefixes of a place's five-digit postcodes, where its administrative codes give them away. They tell namesakes apart. */
export function postcodeZones({
  country,
  admin: [region = '', county = '', municipality = ''],
}: GeoName): string | undefined {
  if (country === 'FR') return county.replace(/^2[AB]$/, '20') || undefined;
  if (country === 'ES') return municipality.slice(0, 2) || undefined;
  return BY_REGION[country]?.[region];
}
