import { COLOR_SCHEMES, TONES } from './theme';

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(textColors, backgroundColors) {
  return textColors.flatMap((text) => backgroundColors.map((background) => ({ text, background })));
}

const COLOR_PAIRS = [
  ...Object.values(TONES),
  ...combineColors(['text', 'textMuted', 'primary', 'danger'], ['background', 'surface', 'primaryContainer']),
  ...combineColors(
    ['resultText', 'resultMuted', 'resultAccent', 'resultDanger'],
    ['resultBackground', 'resultFooter'],
  ),
  ...combineColors(['inverseText', 'inversePrimary'], ['inverseSurface']),
  { text: 'text', background: 'surfaceRaised' },
  { text: 'tileText', background: 'tileFace' },
];

describe.each(Object.entries(COLOR_SCHEMES))('the %s scheme', (_schemeName, colors) => {
  it.each(COLOR_PAIRS)('has a contrast of at least 4.5 for $text on $background', ({ text, background }) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
