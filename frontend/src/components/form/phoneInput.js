// A form holds a phone number as `{ country, text }`, because a national number needs its country.
import { normalizePhone } from '@kerbline/domain';
import { getLocales } from 'expo-localization';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

const DEFAULT_COUNTRY = 'GB';

function getDeviceCountry() {
  const [{ regionCode }] = getLocales();
  return isSupportedCountry(regionCode) ? regionCode : DEFAULT_COUNTRY;
}

/** Returns the form value for an E.164 `phone`, or an empty one in the device's country. */
export function toPhoneInput(phone) {
  const phoneNumber = parsePhoneNumberFromString(phone ?? '');
  if (!phoneNumber?.country) {
    return { country: getDeviceCountry(), text: phone ?? '' };
  }
  return { country: phoneNumber.country, text: phoneNumber.formatNational() };
}

/** Returns the number in E.164 format. Unparsable text is returned unchanged, for the schema to reject. */
export function fromPhoneInput({ country, text }) {
  return normalizePhone(text, country) ?? text;
}

/** Returns `input` with the new `text`. A number typed with its international prefix also selects its country. */
export function changePhoneText(input, text) {
  const country = parsePhoneNumberFromString(normalizePhone(text) ?? '')?.country;
  return { country: country ?? input.country, text };
}
