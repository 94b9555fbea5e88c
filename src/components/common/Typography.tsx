import { Children, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, useWindowDimensions, type TextProps } from 'react-native';
import { COLORS, type ColorName } from '../../config/theme';
import {
  FONT_FAMILIES,
  NON_DISPLAY_GLYPH_PATTERN,
  TEXT_VARIANTS,
  type TextVariant,
} from '../../config/typography';
import { keepWordsWhole } from './keepWordsWhole';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** Sets the symbols that Jua lacks in Pretendard Bold. */
function substituteMissingGlyphs(text: string): ReactNode {
  // Splitting on a capturing pattern puts the matches at the odd indices.
  return text.split(NON_DISPLAY_GLYPH_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={styles.symbol}>
        {part}
      </Text>
    ),
  );
}

export function Typography({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}: TypographyProps) {
  const variantStyle = TEXT_VARIANTS[variant].style;
  const maxFontScale = maxFontSizeMultiplier ?? TEXT_VARIANTS[variant].maxFontScale;
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
  const isScaledNatively = Platform.OS !== 'android';
  const isDisplayFont = variantStyle.fontFamily === FONT_FAMILIES.display;
  const hasWordJoiners = typeof children === 'string' && keepWordsWhole(children) !== children;

  function formatChild(child: ReactNode): ReactNode {
    if (typeof child !== 'string') {
      return child;
    }
    return isDisplayFont ? substituteMissingGlyphs(keepWordsWhole(child)) : keepWordsWhole(child);
  }

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      allowFontScaling={isScaledNatively}
      maxFontSizeMultiplier={maxFontScale}
      accessibilityLabel={hasWordJoiners ? children : undefined}
      {...textProps}
      style={[
        styles.base,
        variantStyle,
        !isScaledNatively && {
          fontSize: variantStyle.fontSize * fontScale,
          lineHeight: variantStyle.lineHeight * fontScale,
        },
        { color: COLORS[color] },
        isCentered && styles.centered,
        style,
      ]}
    >
      {Children.map(children, formatChild)}
    </Text>
  );
}

const styles = StyleSheet.create({
  base: { includeFontPadding: false },
  centered: { textAlign: 'center' },
  symbol: { fontFamily: FONT_FAMILIES.bodyBold },
});
