import english from 'i18n-iso-countries/langs/en.json';
import turkish from 'i18n-iso-countries/langs/tr.json';

const NAMES_BY_LANGUAGE = { en: english.countries, tr: turkish.countries };

/** Returns the names of the country `code`: the display name in `language` first, then aliases and English names. */
export function getCountryNames(code, language) {
  return [NAMES_BY_LANGUAGE[language][code] ?? [], NAMES_BY_LANGUAGE.en[code] ?? []].flat();
}
