import type { Credit } from '@golf/core/schemas/place';

/** Worded as each licence asks. */
export const CREDITS = {
  openGolfApi: { text: 'Contains data from OpenGolfAPI (opengolfapi.org)', url: 'https://opengolfapi.org' },
  openStreetMap: { text: '© OpenStreetMap contributors', url: 'https://www.openstreetmap.org/copyright' },
  geoNames: { text: 'Towns from GeoNames', url: 'https://www.geonames.org' },
} satisfies Record<string, Credit>;

export function distinctCredits(...credits: (Credit | false)[]): Credit[] {
  return [...new Set(credits)].filter((credit) => credit !== false);
}
