import fs from 'node:fs';
import path from 'node:path';
import { IOSConfig } from 'expo/config-plugins';
import { openSync as openFont, type Font } from 'fontkit';
import get from 'lodash-es/get';
import sharp from 'sharp';
import { FONT_DIRECTORY, ICON_FONT_DIRECTORY, PROJECT_DIRECTORY } from '../../scripts/paths';
import { readProjectFile } from '../../scripts/readProjectFile';
import { COLORS } from '../../src/config/theme';
import { FONT_FAMILIES } from '../../src/config/typography';
import { findFiles, readPlist, resolveProjectPath } from '../../test/native/projectFiles';

const APP_DIRECTORY = 'ios/Yeongcha';
const CATALOG_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;

const info = readPlist(`${APP_DIRECTORY}/Info.plist`);
const privacyManifest = readPlist(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`);
const project = IOSConfig.XcodeUtils.getPbxproj(PROJECT_DIRECTORY);
const fontFileNames = fs.readdirSync(FONT_DIRECTORY);

function getBuildSetting(name: string, configuration: string): string {
  return IOSConfig.XcodeUtils.unquote(project.getBuildProperty(name, configuration));
}

describe('identity', () => {
  test.each(['Debug', 'Release'])('has the bundle id in %s', configuration => {
    expect(getBuildSetting('PRODUCT_BUNDLE_IDENTIFIER', configuration)).toBe(
      'app.yeongcha.physics',
    );
  });

  test('has the Korean name', () => {
    expect(info.CFBundleDisplayName).toBe('영차! 물리백과');
  });

  test('has the version of package.json', () => {
    const { version } = JSON.parse(readProjectFile('package.json'));

    expect(getBuildSetting('MARKETING_VERSION', 'Release')).toBe(version);
  });

  test('declares Korean and English', () => {
    expect(info.CFBundleLocalizations).toEqual(['en', 'ko']);
  });
});

describe('lifecycle', () => {
  test('names the scene delegate class that Expo exports', () => {
    const className = get(info, [
      'UIApplicationSceneManifest',
      'UISceneConfigurations',
      'UIWindowSceneSessionRoleApplication',
      0,
      'UISceneDelegateClassName',
    ]);

    expect(
      readProjectFile('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
    ).toContain(`@objc(${className})`);
  });

  test('starts phones in portrait and permits landscape for the video', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  test('lets tablets use all four orientations', () => {
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});

describe('privacy', () => {
  test('asks for no permission and no background mode', () => {
    const keys = Object.keys(info).filter(key => /UsageDescription|UIBackgroundModes/.test(key));

    expect(keys).toEqual([]);
  });

  test('allows no cleartext', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('excludes the stored progress from backup', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('gives a reason for reading the free disk space', () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['E174.1']),
    });
  });
});

describe('resources', () => {
  test('copies the fonts, launch screen and privacy manifest into the app', () => {
    const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);
    const expectedNames = [...fontFileNames, 'LaunchScreen.storyboard', 'PrivacyInfo.xcprivacy'];

    expect(files.map((file: { comment: string }) => file.comment)).toEqual(
      expect.arrayContaining(expectedNames.map(name => `${name} in Resources`)),
    );
  });

  test('registers every font', () => {
    expect(info.UIAppFonts).toEqual([...fs.readdirSync(ICON_FONT_DIRECTORY), ...fontFileNames]);
  });

  test('has a font whose file name and PostScript name equal each font family', () => {
    const names = fontFileNames.map(fileName => [
      path.parse(fileName).name,
      (openFont(path.join(FONT_DIRECTORY, fileName)) as Font).postscriptName,
    ]);

    expect(names).toEqual(
      Object.values(FONT_FAMILIES)
        .sort()
        .map(family => [family, family]),
    );
  });

  test('has every image that the asset catalogue names', () => {
    const imagePaths = findFiles(CATALOG_DIRECTORY, /Contents\.json$/).flatMap(filePath => {
      const { images = [] } = JSON.parse(readProjectFile(filePath));
      return images.map(({ filename }: { filename: string }) =>
        path.join(filePath, '..', filename),
      );
    });

    expect(imagePaths.sort()).toEqual(findFiles(CATALOG_DIRECTORY, /\.png$/).sort());
  });

  test('has an opaque 1024 px store icon', async () => {
    const icon = sharp(resolveProjectPath(`${CATALOG_DIRECTORY}/AppIcon.appiconset/icon.png`));

    expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  test('launches on the colour of LaunchView', () => {
    const colorSet = readProjectFile(
      `${CATALOG_DIRECTORY}/LaunchBackground.colorset/Contents.json`,
    );
    const { red, green, blue } = JSON.parse(colorSet).colors[0].color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(COLORS.launch);
  });
});
