import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const ART_DIRECTORY = path.join(PROJECT_DIRECTORY, 'media/art');
export const VIDEO_DIRECTORY = path.join(PROJECT_DIRECTORY, 'media/videos');
export const IMAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/images');
export const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/fonts');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/content');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
export const ANDROID_MAIN_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app/src/main');
export const IOS_APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'ios/Yeongcha');
export const ICON_FONT_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@react-native-vector-icons/ionicons/fonts',
);
