import { resolveTheme, THEME_IDS, THEMES } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_TRACE_CONTRAST = 3;
/** CIE76 distance. About 2 is just noticeable; thin lines need far more. */
const MIN_TRACE_DISTANCE = 40;

const NEUTRAL_FILLS = ['background', 'surface', 'digitKey', 'functionKey'];
const FILLS_BY_TEXT_ROLE = {
  text: [...NEUTRAL_FILLS, 'accentContainer'],
  secondaryText: [...NEUTRAL_FILLS, 'accentContainer'],
  accent: [...NEUTRAL_FILLS, 'accentContainer'],
  error: NEUTRAL_FILLS,
  success: ['background', 'surface'],
  onAccent: ['accent', 'error'],
  // Toasts, the crosshair readout and the delete action invert the colours.
  background: ['text'],
  surface: ['text', 'error'],
  accentContainer: ['text'],
};
const TEXT_PAIRS = Object.entries(FILLS_BY_TEXT_ROLE).flatMap(([role, fills]) =>
  fills.map((fill) => [role, fill]),
);

const TRACE_ROLES = ['trace1', 'trace2', 'trace3', 'trace4'];
const TRACE_FILL_PAIRS = TRACE_ROLES.flatMap((role) => NEUTRAL_FILLS.map((fill) => [role, fill]));
const TRACE_PAIRS = TRACE_ROLES.flatMap((role, index) =>
  TRACE_ROLES.slice(index + 1).map((otherRole) => [role, otherRole]),
);

const THEME_CASES = THEME_IDS.flatMap((themeId) => {
  const { colorScheme } = THEMES[themeId];
  const schemes = colorScheme === 'auto' ? ['light', 'dark'] : [colorScheme];
  return schemes.map((scheme) => ({ themeId, scheme, ...resolveTheme(themeId, scheme) }));
});

/** Converts an sRGB colour to CIE XYZ relative to the D65 white point; `y` is its luminance. */
function convertToXyz(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return {
    x: (0.4124 * red + 0.3576 * green + 0.1805 * blue) / 0.9505,
    y: 0.2126 * red + 0.7152 * green + 0.0722 * blue,
    z: (0.0193 * red + 0.1192 * green + 0.9505 * blue) / 1.089,
  };
}

function convertToLab(hexColor) {
  const [x, y, z] = Object.values(convertToXyz(hexColor)).map((value) =>
    value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116,
  );
  return { lightness: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}

/** Returns the WCAG 2 contrast ratio. */
function getContrast(...hexColors) {
  const luminances = hexColors.map((hexColor) => convertToXyz(hexColor).y);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getColorDistance(...hexColors) {
  const [first, second] = hexColors.map(convertToLab);
  return Math.hypot(first.lightness - second.lightness, first.a - second.a, first.b - second.b);
}

it('computes the known contrast of #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each(THEME_CASES)('$themeId, $scheme', ({ palette, isDark }) => {
  it.each(TEXT_PAIRS)('gives %s on %s the contrast of text', (role, fill) => {
    expect(getContrast(palette[role], palette[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(TRACE_FILL_PAIRS)('gives %s on %s the contrast of a trace', (role, fill) => {
    expect(getContrast(palette[role], palette[fill])).toBeGreaterThanOrEqual(MIN_TRACE_CONTRAST);
  });

  it.each(TRACE_PAIRS)('distinguishes %s from %s', (role, otherRole) => {
    expect(getColorDistance(palette[role], palette[otherRole])).toBeGreaterThanOrEqual(
      MIN_TRACE_DISTANCE,
    );
  });

  it('keeps the status bar legible on the background', () => {
    const statusBarColor = isDark ? '#FFFFFF' : '#000000';
    expect(getContrast(statusBarColor, palette.background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
