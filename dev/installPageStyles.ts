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

/** Gives the page what the phone has natively: the linked fonts and Korean word wrapping. */
export async function installPageStyles(): Promise<void> {
  const style = document.createElement('style');
  style.textContent = PAGE_CSS;
  document.head.append(style);
  await Promise.all(
    Object.entries(FONT_SOURCES).map(async ([family, source]) => {
      const fontFace = new FontFace(family, `url("${Asset.fromModule(source).uri}")`);
      document.fonts.add(await fontFace.load());
    }),
  );
}
