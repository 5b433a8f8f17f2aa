import { type ColorPair, darkColors, lightColors, TONE_COLORS } from '../../src/theme/colors';

const TEXT_PAIRS: ColorPair[] = [
  ...Object.values(TONE_COLORS),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'primary', background: 'background' },
  { foreground: 'textSecondary', background: 'field' },
  { foreground: 'textSecondary', background: 'neutralTint' },
  { foreground: 'inversePrimary', background: 'inverseSurface' },
];

// The relative luminance of WCAG 2.
function calculateLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function calculateContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)(
    'has a contrast of 4.5 for $foreground on $background',
    ({ foreground, background }) => {
      expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
