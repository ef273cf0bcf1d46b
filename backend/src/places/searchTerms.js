import { foldText } from '@kerbline/domain';

/** Precedes every term, in queries and in indexed text, so that a substring match starts at a word boundary. */
export const TERM_PREFIX = '_';

const APOSTROPHES = /['’‘`ʼ]/g;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;

/** Splits `text` into folded terms: "Saint Julian's" gives `['_st', '_julians']`. */
export function splitTerms(text) {
  const words = foldText(text).replace(APOSTROPHES, '').match(WORD) ?? [];
  return words.map((word) => TERM_PREFIX + (word === 'saint' ? 'st' : word));
}

export function toSearchText(text) {
  return splitTerms(text).join('');
}
