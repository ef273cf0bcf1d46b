export const SIGN_LINE_HEIGHT_RATIO = 1.2;

const MAX_FONT_SIZE = 140;
const MIN_FONT_SIZE = 20;

// Upper bounds of the display font's character widths, in em. Text cannot be measured before it is laid out.
const REGULAR_WIDTH_EM = 0.58;
const CAPITAL_WIDTH_EM = 0.72;
const WIDE_WIDTH_EM = 1;
const WIDE_CHARACTER = /[mwMW\u2e80-\uffff]/;

function getCharacterWidthEm(character) {
  if (WIDE_CHARACTER.test(character)) {
    return WIDE_WIDTH_EM;
  }
  return character === character.toLowerCase() ? REGULAR_WIDTH_EM : CAPITAL_WIDTH_EM;
}

function countLines(wordWidthsEm, lineWidthEm) {
  let lineCount = 0;
  let remainingEm = 0;
  for (const wordWidthEm of wordWidthsEm) {
    if (wordWidthEm > remainingEm) {
      lineCount += 1;
      remainingEm = lineWidthEm;
    }
    remainingEm -= wordWidthEm + REGULAR_WIDTH_EM;
  }
  return lineCount;
}

/** Returns the largest font size at which `name` fits into `width` and `height` without breaking a word. */
export function getSignFontSize(name, { width, height }) {
  const wordWidthsEm = name
    .replace(/-/g, '- ')
    .split(/\s+/)
    .map((word) => [...word].reduce((widthEm, character) => widthEm + getCharacterWidthEm(character), 0));
  let fontSize = Math.floor(Math.min(MAX_FONT_SIZE, width / Math.max(...wordWidthsEm)));
  while (
    fontSize > MIN_FONT_SIZE &&
    countLines(wordWidthsEm, width / fontSize) * fontSize * SIGN_LINE_HEIGHT_RATIO > height
  ) {
    fontSize -= 1;
  }
  return Math.max(MIN_FONT_SIZE, fontSize);
}
