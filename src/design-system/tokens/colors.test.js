import { darkColors, lightColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_GRAPHIC_CONTRAST_RATIO = 3;
const SURFACE_NAMES = ['background', 'surface', 'surfaceRaised'];
const TEXT_NAMES = ['text', 'textSecondary', 'textTertiary'];
const TONE_NAMES = ['neutral', 'primary', 'success', 'warning', 'danger', 'info'];

function parseColor(color) {
  if (color.startsWith('#')) return [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
  return color.match(/[\d.]+/g).map(Number);
}

function compositeLayers(layers) {
  return layers.map(parseColor).reduce((lower, upper) => {
    const alpha = upper[3];
    return [0, 1, 2].map((index) => upper[index] * alpha + lower[index] * (1 - alpha));
  });
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG contrast ratio of `textColor` on `backgroundLayers`, listed bottom first. */
function calculateContrast(textColor, backgroundLayers) {
  const luminances = [parseColor(textColor), compositeLayers(backgroundLayers)].map(
    calculateLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colors', (_schemeName, colors) => {
  describe.each(SURFACE_NAMES)('on %s', (surfaceName) => {
    it.each([...TEXT_NAMES, ...TONE_NAMES])('%s meets the minimum contrast', (textName) => {
      expect(calculateContrast(colors[textName], [colors[surfaceName]])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });

    it.each(TONE_NAMES)('%s meets the minimum contrast on its tint', (toneName) => {
      const layers = [colors[surfaceName], colors[`${toneName}Tint`]];

      expect(calculateContrast(colors[toneName], layers)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });
  });

  it('warningFill meets the minimum contrast of a graphic on a card', () => {
    expect(calculateContrast(colors.warningFill, [colors.surface])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST_RATIO,
    );
  });

  it.each([
    ['onFill', 'primaryFill'],
    ['onFill', 'dangerFill'],
    ['onNightSecondary', 'nightEnd'],
  ])('%s meets the minimum contrast on %s', (textName, fillName) => {
    expect(calculateContrast(colors[textName], [colors[fillName]])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
