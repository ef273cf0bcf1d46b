// These functions read the current language. A component that calls them re-renders through useTranslation.
import {
  addLocalDays,
  CURRENCIES,
  formatMoney,
  getLocalDate,
  getLocalTime,
  getMinutesBetween,
  getZoneOffsetMs,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  parseLocalDate,
} from '@kerbline/domain';
import dayjs from 'dayjs';
import { getCalendars, getLocales } from 'expo-localization';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { i18n } from './index';

const RELATIVE_DAY_KEYS = [
  [-1, 'time.yesterday'],
  [0, 'time.today'],
  [1, 'time.tomorrow'],
];

export function getDeviceTimeZone() {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Returns the phone's currency if it is supported, or else the first supported one. */
export function getDeviceCurrency() {
  const [{ currencyCode }] = getLocales();
  return CURRENCIES.includes(currencyCode) ? currencyCode : CURRENCIES[0];
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `sentences` with a space. */
export function joinSentences(...sentences) {
  return sentences.filter(Boolean).join(' ');
}

/** The style `textTransform` ignores the app's language, in which "i" may become "İ". */
export function formatUpperCase(text) {
  return text.toLocaleUpperCase(i18n.language);
}

/** "€65.00", or "€65" with `isCompact`. */
export function formatAmount(amount, currency, { isCompact } = {}) {
  return formatMoney(amount, currency, { language: i18n.language, isCompact });
}

/** "400 m", "11.2 km" or "423 km". */
export function formatDistance(distanceKm) {
  const meters = Math.round(distanceKm * 100) * 10;
  if (meters < 1000) {
    return i18n.t('units.meters', { value: meters });
  }
  const kilometers = distanceKm.toFixed(distanceKm < 100 ? 1 : 0);
  return i18n.t('units.kilometers', { value: kilometers.replace('.', i18n.t('units.decimalSeparator')) });
}

/** "12 min", "1 h 34 min" or "2 days". */
export function formatDuration(durationMinutes) {
  const totalMinutes = Math.round(durationMinutes);
  if (totalMinutes >= 2 * MINUTES_PER_DAY) {
    return i18n.t('units.days', { value: Math.floor(totalMinutes / MINUTES_PER_DAY) });
  }
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const hourText = hours > 0 && i18n.t('units.hours', { value: hours });
  const minuteText = (minutes > 0 || hours === 0) && i18n.t('units.minutes', { value: minutes });
  return [hourText, minuteText].filter(Boolean).join(' ');
}

/** "just now" or "8 min ago". */
export function formatAge(instant, now) {
  const ageMinutes = Math.floor(getMinutesBetween(instant, now));
  return ageMinutes < 1 ? i18n.t('time.justNow') : i18n.t('time.ago', { duration: formatDuration(ageMinutes) });
}

/** Formats a `YYYY-MM-DD` string with a dayjs `pattern`. The default gives "Tue 12 Jan". */
export function formatDate(localDate, pattern = i18n.t('time.datePattern')) {
  return parseLocalDate(localDate).locale(i18n.language).format(pattern);
}

/** Returns "Yesterday", "Today" or "Tomorrow", or undefined for another date. */
export function findRelativeDayName(localDate, today) {
  const entry = RELATIVE_DAY_KEYS.find(([dayOffset]) => addLocalDays(today, dayOffset) === localDate);
  return entry && i18n.t(entry[1]);
}

/** "Today" or "Thu 14 Jan", for `instant` in `timeZone`. */
export function formatDay(instant, timeZone, now) {
  const localDate = getLocalDate(instant, timeZone);
  return findRelativeDayName(localDate, getLocalDate(now, timeZone)) ?? formatDate(localDate);
}

/** "Today · Tue 12 Jan" or "Thu 14 Jan". */
export function formatDayHeading(localDate, today) {
  return joinDetails(findRelativeDayName(localDate, today), formatDate(localDate));
}

/** "Malta" for "Europe/Malta". */
export function formatZoneName(timeZone) {
  return timeZone.split('/').pop().replace(/_/g, ' ');
}

/** Returns the name of `timeZone` if its clocks differ from the phone's at `instant`, else undefined. */
export function findForeignZoneName(instant, timeZone) {
  const isForeign = getZoneOffsetMs(instant, timeZone) !== getZoneOffsetMs(instant, getDeviceTimeZone());
  return isForeign ? formatZoneName(timeZone) : undefined;
}

/** "14:30", or "14:30 (Malta)" on a phone in another zone. */
export function formatTime(instant, timeZone) {
  const time = getLocalTime(instant, timeZone);
  const zoneName = findForeignZoneName(instant, timeZone);
  return zoneName ? `${time} (${zoneName})` : time;
}

/** "Today, 14:30". */
export function formatDayAndTime(instant, timeZone, now) {
  return `${formatDay(instant, timeZone, now)}, ${formatTime(instant, timeZone)}`;
}

/** "13:30" if `instant` is today in `timeZone`, else "Thu 14 Jan, 13:30". For use inside a sentence. */
export function formatDeadline(instant, timeZone, now) {
  const localDate = getLocalDate(instant, timeZone);
  const time = formatTime(instant, timeZone);
  return localDate === getLocalDate(now, timeZone) ? time : `${formatDate(localDate)}, ${time}`;
}

/** Formats a reading of the device clock: "09:05" today, else "11 Jan 09:05". */
export function formatDeviceTimestamp(epochMs) {
  const timestamp = dayjs(epochMs).locale(i18n.language);
  return timestamp.format(timestamp.isSame(dayjs(), 'day') ? 'HH:mm' : 'D MMM HH:mm');
}

/** "+356 7900 0142" for an E.164 `phone`. */
export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone).formatInternational();
}
