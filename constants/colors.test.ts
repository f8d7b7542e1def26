import { CALL_GRADIENT, DARK_COLORS, LIGHT_COLORS } from './colors';
import { TONES } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const OPAQUE_TONES = Object.values(TONES).filter((tone) => tone !== TONES.header);
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'danger',
  'info',
  'assistant',
];
const SURFACES = ['background', 'surface', 'surfaceMuted'];
const SOLID_FILLS = [
  'primary',
  'gradientStart',
  'gradientEnd',
  'headerStart',
  'headerEnd',
  'successSolid',
  'dangerSolid',
  'surfaceInverse',
];
const BUBBLE_FILLS = ['accentSubtle', 'assistantSubtle', 'dangerSubtle'];

const TEXT_PAIRS = [
  ...OPAQUE_TONES.map(({ foreground, background }) => [foreground, background]),
  ...TEXT_COLORS.flatMap((color) => SURFACES.map((surface) => [color, surface])),
  ...SOLID_FILLS.map((fill) => ['onPrimary', fill]),
  ...BUBBLE_FILLS.map((fill) => ['textPrimary', fill]),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s palette', (_name, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (text, fill) => {
    expect(getContrastRatio(palette[text], palette[fill])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('a field border has a contrast of at least 3', () => {
    expect(getContrastRatio(palette.borderStrong, palette.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

test.each(CALL_GRADIENT)(
  'text on the call gradient stop %s has a contrast of at least 4.5',
  (stop) => {
    expect(getContrastRatio(LIGHT_COLORS.onPrimary, stop)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);
