// NFKD does not decompose these letters.
const LETTER_REPLACEMENTS = { ı: 'i', ß: 'ss', ø: 'o', ł: 'l', ħ: 'h', đ: 'd', ð: 'd', þ: 'th', æ: 'ae', œ: 'oe' };

/** Returns `text` in lowercase without diacritics, for comparing it with what a user typed. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ıßøłħđðþæœ]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .trim();
}
