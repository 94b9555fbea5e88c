import { Asset } from 'expo-asset';

const FONT_SOURCES = {
  'Jua-Regular': require('../assets/fonts/Jua-Regular.ttf'),
  'Pretendard-Medium': require('../assets/fonts/Pretendard-Medium.otf'),
  'Pretendard-Bold': require('../assets/fonts/Pretendard-Bold.otf'),
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

const PAGE_CSS = `
  #root { flex-direction: column; }
  body { word-break: keep-all; user-select: none; }
  img { -webkit-user-drag: none; }
`;

/** Gives the page what the phone has natively: fonts, Korean word wrapping and a text size. */
export async function installPageStyles(fontScale: number): Promise<void> {
  const style = document.createElement('style');
  // react-native-web gives each outermost Text a `dir` attribute. Icons are hidden and do not scale.
  style.textContent = `${PAGE_CSS} [dir=auto]:not([aria-hidden]) { zoom: ${fontScale}; }`;
  document.head.append(style);
  await Promise.all(
    Object.entries(FONT_SOURCES).map(async ([family, source]) => {
      const fontFace = new FontFace(family, `url("${Asset.fromModule(source).uri}")`);
      document.fonts.add(await fontFace.load());
    }),
  );
}
