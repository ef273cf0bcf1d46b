// Every issue message is an error code: the API returns it in `fieldErrors`, and the app translates it.
import { isValidIBAN } from 'ibantools';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { isValidTimeZone } from '../zonedTime.js';

export const MAX_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 255;
const MAX_NOTES_LENGTH = 500;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

// Within the range of MySQL's DATETIME, with room for date arithmetic.
const SUPPORTED_YEAR_PREFIX = /^(19[7-9]|2\d\d)\d-/;

// Contact apps and banking apps add zero-width and bidirectional marks to copied text.
const FORMAT_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

z.config({ customError: (issue) => ([undefined, null, ''].includes(issue.input) ? 'required' : 'invalid') });

/** Cleans text that is ASCII by definition. A Turkish keyboard capitalises "i" as "İ", and a CJK one types "＋". */
export function normalizeAsciiInput(text) {
  return text.normalize('NFKC').replace(FORMAT_CHARACTERS, '').replace(/İ/g, 'I').trim();
}

/** Returns `text` in E.164 format, or null. `country` is the ISO code that a national number is read in. */
export function normalizePhone(text, country) {
  const phoneNumber = parsePhoneNumberFromString(normalizeAsciiInput(text).replace(/^\(?00/, '+'), country);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function normalizeIban(text) {
  return normalizeAsciiInput(text)
    .replace(/[\s.:-]/g, '')
    .toUpperCase()
    .replace(/^IBAN/, '');
}

export function createTextSchema(maxLength, tooLongCode) {
  return z.string().trim().min(1, 'required').max(maxLength, tooLongCode);
}

/** Makes `schema` optional. Blank text becomes null, which clears a stored value. */
export function createOptionalSchema(schema) {
  return z
    .preprocess((value) => (typeof value === 'string' && value.trim() === '' ? null : value), schema.nullable())
    .optional();
}

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH, 'name_too_long');
export const addressSchema = createTextSchema(MAX_ADDRESS_LENGTH, 'address_too_long');
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH, 'notes_too_long');
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const localDateSchema = z.iso.date().regex(SUPPORTED_YEAR_PREFIX);
export const timeZoneSchema = z.string().refine(isValidTimeZone);

export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(SUPPORTED_YEAR_PREFIX)
  .transform((text) => new Date(text));

export const emailSchema = z
  .string()
  .overwrite(normalizeAsciiInput)
  .toLowerCase()
  .min(1, 'required')
  .max(MAX_EMAIL_LENGTH, 'invalid_email')
  .pipe(z.email('invalid_email'));

export const passwordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');

export const phoneSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .refine((text) => normalizePhone(text) !== null, 'invalid_phone')
  .transform((text) => normalizePhone(text));

export const ibanSchema = z
  .string()
  .overwrite(normalizeIban)
  .min(1, 'required')
  .refine((iban) => isValidIBAN(iban), 'invalid_iban');
