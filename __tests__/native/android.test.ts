import path from 'node:path';
import sharp from 'sharp';
import { listLinkedPackageDirectories } from '../../scripts/native/autolinking';
import { readProjectFile } from '../../scripts/readProjectFile';
import { COLORS } from '../../src/config/theme';
import {
  findFiles,
  getFirstXmlChild,
  listXmlChildren,
  readXmlRoot,
  resolveProjectPath,
  type XmlElement,
} from '../../test/native/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const appGradle = readProjectFile('android/app/build.gradle');
const mainActivity = readProjectFile(`${MAIN_DIRECTORY}/java/app/yeongcha/physics/MainActivity.kt`);

let manifest: XmlElement;
let application: XmlElement;
let activity: XmlElement;

beforeAll(async () => {
  manifest = await readXmlRoot(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  application = getFirstXmlChild(manifest, 'application');
  activity = getFirstXmlChild(application, 'activity');
});

async function readValueResource(type: 'string' | 'color', name: string) {
  const resources = await readXmlRoot(`${RESOURCE_DIRECTORY}/values/${type}s.xml`);
  return listXmlChildren(resources, type).find(resource => resource.$.name === name)?._;
}

async function readLibraryPermissions(): Promise<XmlElement[]> {
  const manifestPaths = listLinkedPackageDirectories('android').flatMap(directory =>
    findFiles(path.join(directory, 'android'), /^src\/main\/AndroidManifest\w*\.xml$/),
  );
  const manifests = await Promise.all(manifestPaths.map(readXmlRoot));
  return manifests.flatMap(libraryManifest => listXmlChildren(libraryManifest, 'uses-permission'));
}

describe('identity', () => {
  test('has the application id', () => {
    expect(appGradle).toContain("applicationId 'app.yeongcha.physics'");
  });

  test('has the Korean name', async () => {
    expect(await readValueResource('string', 'app_name')).toBe('영차! 물리백과');
  });

  test('has the version of package.json', () => {
    const { version } = JSON.parse(readProjectFile('package.json'));

    expect(appGradle).toContain(`versionName '${version}'`);
  });

  test('declares Korean and English', async () => {
    const config = await readXmlRoot(`${RESOURCE_DIRECTORY}/xml/locales_config.xml`);

    const languages = listXmlChildren(config, 'locale').map(({ $ }) => $['android:name']);

    expect(languages).toEqual(['en', 'ko']);
  });
});

describe('privacy', () => {
  test('requests three permissions after merging every linked library', async () => {
    const permissions = [
      ...listXmlChildren(manifest, 'uses-permission'),
      ...(await readLibraryPermissions()),
    ];
    const removedNames = permissions
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name']);

    const mergedNames = permissions
      .map(({ $ }) => $['android:name'])
      .filter(name => !removedNames.includes(name));

    expect(new Set(mergedNames)).toEqual(
      new Set([
        'android.permission.INTERNET',
        'android.permission.MODIFY_AUDIO_SETTINGS',
        'android.permission.VIBRATE',
      ]),
    );
  });

  test('disables backup', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async section => {
    const rules = await readXmlRoot(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);

    const exclusions = listXmlChildren(getFirstXmlChild(rules, section), 'exclude');
    const domains = exclusions.map(({ $ }) => $.domain);

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  test('takes the cleartext policy from the build type', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
  });
});

describe('activity', () => {
  test('installs the screen fragment factory before restoring state', () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate\(/,
    );
  });

  test('survives the rotation to full-screen video', () => {
    const configChanges = activity.$['android:configChanges']?.split('|');

    expect(configChanges).toEqual(expect.arrayContaining(['orientation', 'screenSize']));
  });

  test('leaves tablets free to rotate', () => {
    expect(activity.$).not.toHaveProperty(['android:screenOrientation']);
  });

  test('never mirrors the layout', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
  });
});

describe('resources', () => {
  test('resolves every drawable, mipmap and xml reference', () => {
    const definedReferences = findFiles(RESOURCE_DIRECTORY, /\.\w+$/).map(filePath => {
      const { dir, name } = path.parse(filePath);
      return `@${path.basename(dir).split('-')[0]}/${name}`;
    });

    // AppCompat defines the resources with the abc_ prefix.
    const references = findFiles(MAIN_DIRECTORY, /\.xml$/).flatMap(
      filePath => readProjectFile(filePath).match(/@(drawable|mipmap|xml)\/(?!abc_)\w+/g) ?? [],
    );

    expect(definedReferences).toEqual(expect.arrayContaining(references));
  });

  test('has an adaptive icon with a monochrome layer', async () => {
    const icon = await readXmlRoot(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`);

    expect(Object.keys(icon)).toEqual(['$', 'background', 'foreground', 'monochrome']);
  });

  test.each(Object.entries(DENSITY_SCALES))(
    'has a 108 dp icon layer at %s',
    async (density, scale) => {
      const filePath = `${RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.webp`;

      const { width } = await sharp(resolveProjectPath(filePath)).metadata();

      expect(width).toBe(108 * scale);
    },
  );

  test('launches on the colour of LaunchView', async () => {
    expect(await readValueResource('color', 'launch_background')).toBe(COLORS.launch);
  });

  test('packages the fonts from assets/fonts', () => {
    expect(appGradle).toContain("from new File(projectRoot, 'assets/fonts')");
  });
});

describe('release build', () => {
  test('runs R8', () => {
    expect(appGradle).toContain('minifyEnabled true');
  });

  test('keeps the fragment names that the fragment factory matches', () => {
    expect(readProjectFile('android/app/proguard-rules.pro')).toContain(
      '-keepnames class com.swmansion.rnscreens.** extends androidx.fragment.app.Fragment',
    );
  });

  test('reads every signing value from the environment', () => {
    const signingLines = appGradle.match(/^\s*(storeFile|storePassword|keyAlias|keyPassword) .*/gm);

    expect(signingLines).toEqual(Array(4).fill(expect.stringContaining('System.getenv(')));
  });

  test('compiles react-native-video against the Media3 version of expo-audio', () => {
    const audioGradle = readProjectFile('node_modules/expo-audio/android/build.gradle');
    const version = audioGradle.match(/androidxMedia3Version = "(.+)"/)?.[1];

    expect(readProjectFile('android/build.gradle')).toContain(`media3Version = '${version}'`);
  });
});
