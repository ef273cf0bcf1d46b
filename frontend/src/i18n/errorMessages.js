import { i18n } from './index';

/** Returns the user's text for an API error code. An unknown code gets a general text, never the code itself. */
export function translateErrorCode(code) {
  return i18n.t([`errors.${code}`, 'errors.unknown']);
}

/** Returns the user's text for a field error code, or undefined without one. */
export function translateFieldError(code) {
  return code ? i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid']) : undefined;
}
