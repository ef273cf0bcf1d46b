import { DARK_COLORS, LIGHT_COLORS, TONES } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function combineTokens(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const TEXT_PAIRS = [
  ...combineTokens(
    ['text', 'textSecondary', 'primaryText', 'successText', 'warningText', 'dangerText'],
    ['background', 'surface'],
  ),
  ...combineTokens(
    ['text', 'textSecondary'],
    ['controlTrack', 'surfaceSelected', 'primaryFill', 'warningFill', 'mapLand'],
  ),
  ...combineTokens(['onPrimary'], ['primary', 'danger', 'successText']),
  ...combineTokens(['onGradient', 'onGradientSecondary'], ['gradientStart', 'gradientEnd']),
  ...Object.values(TONES).map(({ text, fill }) => [text, fill]),
];
const GRAPHIC_PAIRS = combineTokens(['inputBorder', 'accent', 'primary', 'danger'], ['background', 'surface']);

/** The relative luminance of a "#RRGGBB" colour, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(color, otherColor) {
  const luminances = [getLuminance(color), getLuminance(otherColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (themeName, colors) => {
  test.each(TEXT_PAIRS)('has a text contrast of 4.5 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)('has a graphic contrast of 3 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
