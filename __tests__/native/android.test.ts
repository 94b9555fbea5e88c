import path from 'node:path';
import sharp from 'sharp';
import { listLinkedPackageDirectories } from '../../scripts/native/autolinking';
import { COLORS } from '../../src/config/theme';
import {
  findFiles,
  readProjectFile,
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

beforeAll(async () => {
  manifest = await readXmlRoot(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  application = manifest.application[0];
});

async function readValueResource(type: 'string' | 'color', name: string) {
  const resources = await readXmlRoot(`${RESOURCE_DIRECTORY}/values/${type}s.xml`);
  return resources[type].find(resource => resource.$.name === name)?._;
}

async function readLibraryPermissions(): Promise<XmlElement[]> {
  const manifestPaths = listLinkedPackageDirectories('android').flatMap(directory =>
    findFiles(path.join(directory, 'android'), /^src\/main\/AndroidManifest\w*\.xml$/),
  );
  const manifests = await Promise.all(manifestPaths.map(readXmlRoot));
  return manifests.flatMap(libraryManifest => libraryManifest['uses-permission'] ?? []);
}

describe('identity', () => {
  it('has the application id', () => {
    expect(appGradle).toContain("applicationId 'app.yeongcha.physics'");
  });

  it('has the Korean name', async () => {
    expect(await readValueResource('string', 'app_name')).toBe('영차! 물리백과');
  });

  it('has the version of package.json', () => {
    const { version } = JSON.parse(readProjectFile('package.json'));

    expect(appGradle).toContain(`versionName '${version}'`);
  });

  it('declares Korean and English', async () => {
    const { locale } = await readXmlRoot(`${RESOURCE_DIRECTORY}/xml/locales_config.xml`);

    expect(locale.map(({ $ }) => $['android:name'])).toEqual(['en', 'ko']);
  });
});

describe('privacy', () => {
  it('requests three permissions after merging every linked library', async () => {
    const permissions = [...manifest['uses-permission'], ...(await readLibraryPermissions())];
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

  it('disables backup', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async section => {
    const rules = await readXmlRoot(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`);

    const domains = rules[section][0].exclude.map(({ $ }) => $.domain);

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  it('takes the cleartext policy from the build type', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
  });
});

describe('activity', () => {
  it('installs the screen fragment factory before restoring state', () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate\(/,
    );
  });

  it('survives the rotation to full-screen video', () => {
    const configChanges = application.activity[0].$['android:configChanges'].split('|');

    expect(configChanges).toEqual(expect.arrayContaining(['orientation', 'screenSize']));
  });

  it('leaves tablets free to rotate', () => {
    expect(application.activity[0].$).not.toHaveProperty(['android:screenOrientation']);
  });

  it('never mirrors the layout', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
  });
});

describe('resources', () => {
  it('resolves every drawable, mipmap and xml reference', () => {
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

  it('has an adaptive icon with a monochrome layer', async () => {
    const icon = await readXmlRoot(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`);

    expect(Object.keys(icon)).toEqual(['$', 'background', 'foreground', 'monochrome']);
  });

  it.each(Object.entries(DENSITY_SCALES))(
    'has a 108 dp icon layer at %s',
    async (density, scale) => {
      const filePath = `${RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.webp`;

      const { width } = await sharp(resolveProjectPath(filePath)).metadata();

      expect(width).toBe(108 * scale);
    },
  );

  it('launches on the colour of LaunchView', async () => {
    expect(await readValueResource('color', 'launch_background')).toBe(COLORS.launch);
  });

  it('packages the fonts from assets/fonts', () => {
    expect(appGradle).toContain("from new File(projectRoot, 'assets/fonts')");
  });
});

describe('release build', () => {
  it('runs R8', () => {
    expect(appGradle).toContain('minifyEnabled true');
  });

  it('keeps the fragment names that the fragment factory matches', () => {
    expect(readProjectFile('android/app/proguard-rules.pro')).toContain(
      '-keepnames class com.swmansion.rnscreens.** extends androidx.fragment.app.Fragment',
    );
  });

  it('reads every signing value from the environment', () => {
    const signingLines = appGradle.match(/^\s*(storeFile|storePassword|keyAlias|keyPassword) .*/gm);

    expect(signingLines).toEqual(Array(4).fill(expect.stringContaining('System.getenv(')));
  });

  it('compiles react-native-video against the Media3 version of expo-audio', () => {
    const audioGradle = readProjectFile('node_modules/expo-audio/android/build.gradle');
    const version = audioGradle.match(/androidxMedia3Version = "(.+)"/)?.[1];

    expect(readProjectFile('android/build.gradle')).toContain(`media3Version = '${version}'`);
  });
});
