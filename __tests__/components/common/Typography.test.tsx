import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { Typography } from '../../../src/components/common/Typography';
import { TEXT_VARIANTS, type TextVariant } from '../../../src/config/typography';

jest.unmock('../../../src/components/common/keepWordsWhole');

const SENTENCE = '위치 에너지가 운동 에너지로 바뀌어요';
const VARIANTS = Object.keys(TEXT_VARIANTS) as TextVariant[];

function renderText(text: string, variant: TextVariant = 'body') {
  render(
    <Typography testID="text" variant={variant}>
      {text}
    </Typography>,
  );
  return screen.getByTestId('text').props;
}

test('regression 16: Korean can break only at spaces', () => {
  const { children, lineBreakStrategyIOS } = renderText(SENTENCE);

  const joinedWords = SENTENCE.split(' ').map(word => [...word].join('\u2060'));
  expect(lineBreakStrategyIOS).toBe('hangul-word');
  expect(children.join('')).toBe(Platform.OS === 'android' ? joinedWords.join(' ') : SENTENCE);
});

test('a screen reader gets the text without word joiners', () => {
  const { accessibilityLabel, children } = renderText(SENTENCE);

  expect(accessibilityLabel ?? children.join('')).toBe(SENTENCE);
});

test.each(VARIANTS)(
  'regression 17: %s has room for tall syllables and no font padding',
  variant => {
    const style = StyleSheet.flatten(renderText('뚫훑 100 J', variant).style);

    expect(style.includeFontPadding).toBe(false);
    expect(style.lineHeight).toBeGreaterThanOrEqual(style.fontSize * 1.2);
    expect(style.height).toBeUndefined();
  },
);

test.each(VARIANTS)('regression 18: %s names a bundled font and no weight', variant => {
  const style = StyleSheet.flatten(renderText('영차', variant).style);
  const fontNames = require('node:fs')
    .readdirSync('assets/fonts')
    .map((fileName: string) => fileName.split('.')[0]);

  expect(fontNames).toContain(style.fontFamily);
  expect(style.fontWeight).toBeUndefined();
});

test('the line height stops growing at the maximum font scale', () => {
  const { maxFontScale, style: variantStyle } = TEXT_VARIANTS.title;
  const systemFontScale = PixelRatio.getFontScale();
  // Android's own scaling of a line height has no maximum.
  const nativeScale = Platform.OS === 'android' ? systemFontScale : maxFontScale;

  const { style, allowFontScaling } = renderText('영차', 'title');

  const lineHeight = StyleSheet.flatten(style).lineHeight * (allowFontScaling ? nativeScale : 1);
  expect(systemFontScale).toBeGreaterThan(maxFontScale);
  expect(lineHeight).toBeCloseTo(variantStyle.lineHeight * maxFontScale);
});

test('sets a symbol that the display font lacks in the bold body font', () => {
  renderText('3 × 2', 'title');

  expect(screen.getByText('×')).toHaveStyle({ fontFamily: 'Pretendard-Bold' });
});
