import {
  BUTTON_FINISHES,
  COLORS,
  ENERGY_COLORS,
  TINTS,
  type ColorName,
} from '../../src/config/theme';

const MIN_CONTRAST = 4.5;

function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TONES = ['link', 'success', 'warning', 'error', 'note'] as const;
const CARD_TEXT_COLORS: ColorName[] = [
  'text',
  'textMuted',
  'accent',
  'work',
  'force',
  'distance',
  ...TONES,
];
const TEXT_PAIRS = [
  ...CARD_TEXT_COLORS.map(name => [COLORS[name], COLORS.surface]),
  ...TONES.map(tone => [COLORS[tone], COLORS[`${tone}Surface`]]),
  ...Object.values(TINTS).map(({ gradient }) => [COLORS.text, gradient[1]]),
  ...Object.values(BUTTON_FINISHES).flatMap(({ gradient, label }) =>
    gradient.map(stop => [COLORS[label], stop]),
  ),
  ...Object.values(ENERGY_COLORS).map(color => [COLORS.textInverse, color]),
];

test('every text colour has a WCAG contrast of 4.5 on its backgrounds', () => {
  expect(
    TEXT_PAIRS.filter(([text, background]) => getContrast(text!, background!) < MIN_CONTRAST),
  ).toEqual([]);
});
