const regionNames = new Intl.DisplayNames('en', { type: 'region' });
const namesByCode = new Map();

/** Returns the English name for an ISO 3166-1 alpha-2 `countryCode`. */
export function getCountryName(countryCode) {
  if (!namesByCode.has(countryCode)) {
    namesByCode.set(countryCode, regionNames.of(countryCode));
  }
  return namesByCode.get(countryCode);
}
