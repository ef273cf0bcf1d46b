import { PaymentMethod } from './enums.js';

/** The card processor's minimum charge per supported currency, in minor units. */
export const MINIMUM_FEE_BY_CURRENCY = Object.freeze({ EUR: 50, GBP: 30, USD: 50, CHF: 50, TRY: 3000, AED: 200 });
export const CURRENCIES = Object.keys(MINIMUM_FEE_BY_CURRENCY);
export const MAX_AMOUNT = 100_000_000;

// Every supported currency has two decimal places.
const MINOR_UNITS_PER_MAJOR = 100;
const CURRENCY_PREFIXES = { EUR: '€', GBP: '£', USD: '$', CHF: 'CHF\u00a0', TRY: '₺', AED: 'AED\u00a0' };
const SEPARATORS_BY_LANGUAGE = { en: { group: ',', decimal: '.' }, tr: { group: '.', decimal: ',' } };

const CURRENCY_AFFIX = /^(?:[€£$₺]|EUR|GBP|USD|CHF|TRY|TL|AED)|(?:[€£$₺]|EUR|GBP|USD|CHF|TRY|TL|AED)$/i;
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1250, 15.5, 15,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250.00
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.250,00
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 250,00 and 1'250.00
];

/** Parses a typed amount. Returns `{ amount }` in minor units, or `{ errorCode }`. */
export function parseAmount(text) {
  const numberText = text.trim().replace(CURRENCY_AFFIX, '').trim();
  if (numberText === '') {
    return { errorCode: 'required' };
  }
  if (AMBIGUOUS_AMOUNT.test(numberText)) {
    return { errorCode: 'ambiguous_amount' };
  }
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match || !/\d/.test(numberText)) {
    return { errorCode: 'invalid_amount' };
  }
  const [, integerPart, fractionPart = ''] = match;
  return { amount: Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0')) };
}

/** Formats minor units as a plain decimal, for input fields and CSV: 125000 gives "1250.00". */
export function formatDecimalAmount(amount) {
  return (amount / MINOR_UNITS_PER_MAJOR).toFixed(2);
}

/** Formats minor units for display: "€1,250.00". With `isCompact`, a zero fraction is omitted: "€1,250". */
export function formatMoney(amount, currency, { language = 'en', isCompact = false } = {}) {
  const separators = SEPARATORS_BY_LANGUAGE[language];
  const [integerPart, fractionPart] = formatDecimalAmount(Math.abs(amount)).split('.');
  const sign = amount < 0 ? '−' : '';
  const groupedInteger = integerPart.replace(/\B(?=(\d{3})+$)/g, separators.group);
  const fraction = isCompact && fractionPart === '00' ? '' : separators.decimal + fractionPart;
  return sign + CURRENCY_PREFIXES[currency] + groupedInteger + fraction;
}

/** Returns what the driver keeps, in minor units. */
export function getNetEarnings(job) {
  return job.earnings - job.fee;
}

/** Returns the amount that earnings lists show: net for a card job, gross for a cash job. */
export function getReportedEarnings(job) {
  return job.paymentMethod === PaymentMethod.CASH ? job.earnings : getNetEarnings(job);
}
