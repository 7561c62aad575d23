import { darkColors, lightColors } from './colors';
import { getExamAppearance } from './examAppearance';

const EXAM_CODES = [
  'MATH',
  'SCI',
  'GK',
  'ENG',
  'CYBER',
  'TALENT',
  'ASTRO',
  'RMO',
  'UNKNOWN',
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexByte => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast({ foreground, background }) {
  const ratio =
    (calculateLuminance(foreground) + 0.05) /
    (calculateLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (themeName, colors) => {
  it('has a contrast of 4.5 for every text colour on every surface', () => {
    const foregrounds = [
      colors.text,
      colors.secondaryText,
      colors.success,
      colors.error,
      colors.warning,
      colors.marked,
    ];
    const backgrounds = [
      ...colors.pageGradient,
      colors.plainPage,
      colors.surface,
      colors.mutedSurface,
      colors.selectedSurface,
    ];
    const pairs = foregrounds.flatMap(foreground =>
      backgrounds.map(background => ({ foreground, background })),
    );

    expect(pairs.filter(pair => calculateContrast(pair) < 4.5)).toEqual([]);
  });

  it('has a contrast of 4.5 for every tone', () => {
    expect(
      Object.values(colors.tones).filter(pair => calculateContrast(pair) < 4.5),
    ).toEqual([]);
  });

  it('has a contrast of 3 for every exam icon', () => {
    const pairs = EXAM_CODES.map(code =>
      getExamAppearance(code, themeName === 'dark'),
    );

    expect(pairs.filter(pair => calculateContrast(pair) < 3)).toEqual([]);
  });
});
