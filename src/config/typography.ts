/** Each value is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const FONT_FAMILIES = {
  display: 'Jua-Regular',
  body: 'Pretendard-Medium',
  bodyBold: 'Pretendard-Bold',
} as const;

/** Matches the characters that Jua lacks among those the app displays. */
export const NON_DISPLAY_GLYPH_PATTERN = /([×÷°–−·…→←²℃‘’“”½▲]+)/;

const DISPLAY_MAX_FONT_SCALE = 1.3;
const BODY_MAX_FONT_SCALE = 2;

function defineDisplayVariant(fontSize: number) {
  return {
    maxFontScale: DISPLAY_MAX_FONT_SCALE,
    style: {
      fontFamily: FONT_FAMILIES.display,
      fontSize,
      lineHeight: Math.round(fontSize * 1.25),
      // Jua's glyphs sit high in their line box.
      paddingTop: Math.round(fontSize * 0.14),
    },
  };
}

function defineBodyVariant(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxFontScale: number,
) {
  return { maxFontScale, style: { fontFamily, fontSize, lineHeight } };
}

export const TEXT_VARIANTS = {
  score: defineDisplayVariant(64),
  syllable: defineDisplayVariant(36),
  headline: defineDisplayVariant(32),
  feedback: defineDisplayVariant(28),
  question: defineDisplayVariant(24),
  title: defineDisplayVariant(22),
  row: defineDisplayVariant(20),
  label: defineDisplayVariant(18),
  tag: defineDisplayVariant(16),
  reading: defineBodyVariant(FONT_FAMILIES.body, 18, 28, BODY_MAX_FONT_SCALE),
  body: defineBodyVariant(FONT_FAMILIES.body, 17, 26, DISPLAY_MAX_FONT_SCALE),
  note: defineBodyVariant(FONT_FAMILIES.body, 16, 23, DISPLAY_MAX_FONT_SCALE),
  noteBold: defineBodyVariant(FONT_FAMILIES.bodyBold, 16, 23, DISPLAY_MAX_FONT_SCALE),
  caption: defineBodyVariant(FONT_FAMILIES.body, 14, 20, DISPLAY_MAX_FONT_SCALE),
  captionBold: defineBodyVariant(FONT_FAMILIES.bodyBold, 14, 20, DISPLAY_MAX_FONT_SCALE),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
