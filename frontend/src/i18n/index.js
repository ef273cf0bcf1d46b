import { Language } from '@kerbline/domain';
import dayjs from 'dayjs';
import 'dayjs/locale/tr';
import updateLocale from 'dayjs/plugin/updateLocale';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as english from './en';
import * as turkish from './tr';

// dayjs abbreviates Monday and Saturday as "Pts" and "Cts". Phones use "Pzt" and "Cmt".
dayjs.extend(updateLocale);
dayjs.updateLocale(Language.TURKISH, { weekdaysShort: ['Paz', 'Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt'] });

/** Returns the first supported language in the phone's preference list, or English. */
export function getDeviceLanguage() {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => Object.values(Language).includes(code)) ?? Language.ENGLISH;
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    [Language.ENGLISH]: { translation: { ...english } },
    [Language.TURKISH]: { translation: { ...turkish } },
  },
  lng: getDeviceLanguage(),
  fallbackLng: Language.ENGLISH,
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
