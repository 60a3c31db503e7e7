import plist from '@expo/plist';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { ROOT } from './expo-cli';
import { copyProject, mergedPermissions, readXml } from './native-project';

const IOS_APP = 'ios/PhotoOrganizer';
const TEXT_FILE = /(Podfile|\.(gradle|json|kt|plist|properties|swift|xcprivacy|xml))$/;
const GALLERY = ['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'READ_MEDIA_VISUAL_USER_SELECTED'];
// docs/privacy.md says why ACCESS_NETWORK_STATE stays.
const BESIDES_GALLERY = ['ACCESS_NETWORK_STATE', 'CAMERA', 'USE_BIOMETRIC', 'USE_FINGERPRINT'];

const inPackage = (...parts) => join(ROOT, 'node_modules', ...parts);
const readInPackage = (...parts) => readFileSync(inPackage(...parts), 'utf8');

let project, firstRun, linked, androidLibraries;

const generatedFiles = () =>
  Object.fromEntries(
    ['android', 'ios']
      .flatMap((folder) => project.list(folder).map((file) => join(folder, file)))
      .filter((file) => TEXT_FILE.test(file))
      .map((file) => [file, project.read(file)]),
  );

const link = (platform, expoPlatform) => ({
  ...project.autolink('resolve', expoPlatform),
  ...project.autolink('react-native-config', platform),
});

beforeAll(() => {
  project = copyProject();
  project.prebuild([]);
  firstRun = generatedFiles();
  project.prebuild(['--no-clean']);
  linked = { android: link('android', 'android'), ios: link('ios', 'apple') };
  androidLibraries = [
    inPackage('react-native/ReactAndroid'),
    ...linked.android.modules.flatMap(({ projects }) => projects.map((one) => one.sourceDir)),
    ...Object.values(linked.android.dependencies).map((one) => one.platforms.android.sourceDir),
  ];
});

afterAll(() => project.remove());

test('a second prebuild over the first changes nothing', () => {
  expect(Object.keys(firstRun)).toContain(join('ios', 'Podfile'));
  expect(generatedFiles()).toEqual(firstRun);
});

test('the generated projects are not committed', () => {
  expect(execFileSync('git', ['ls-files', 'android', 'ios'], { cwd: ROOT }).toString()).toBe('');
});

test.each(['android', 'ios'])('autolinking finds every native package for %s', (platform) => {
  const native = Object.keys(dependencies).filter((name) => existsSync(inPackage(name, platform)));
  const { modules, dependencies: others } = linked[platform];
  expect(native).toEqual(expect.arrayContaining(['expo-mlkit-ocr', 'react-native-share']));
  expect([...modules.map((module) => module.packageName), ...Object.keys(others)]).toEqual(
    expect.arrayContaining([...native, ...readdirSync(join(ROOT, 'modules'))]),
  );
});

describe("the app's own native module", () => {
  const ownIn = (platform) =>
    linked[platform].modules.find((module) => module.packageName === 'device-privacy');

  function expectToAnswerJavaScript(source) {
    const caller = readFileSync(join(ROOT, 'device/switcher-cover.js'), 'utf8');
    const [, module, method] = /NativeModule\('(\w+)'\)\??\.(\w+)\(/.exec(caller);
    expect(source).toContain(`Name("${module}")`);
    expect(source).toContain(`AsyncFunction("${method}")`);
  }

  test('is linked on Android, under the names that JavaScript calls', () => {
    const [{ sourceDir, modules }] = ownIn('android').projects;
    const file = `${modules[0].classifier.replaceAll('.', '/')}.kt`;
    expectToAnswerJavaScript(readFileSync(join(sourceDir, 'src/main/java', file), 'utf8'));
  });

  test('is linked on iOS, with the backup exclusion and the cover subscribed', () => {
    const { pods, modules, appDelegateSubscribers } = ownIn('ios');
    const source = readFileSync(join(pods[0].podspecDir, `${modules[0].class}.swift`), 'utf8');
    expectToAnswerJavaScript(source);
    expect(appDelegateSubscribers).toEqual(['BackupExclusion', 'SwitcherCover']);
    for (const name of appDelegateSubscribers) {
      expect(source).toContain(`class ${name}: ExpoAppDelegateSubscriber`);
    }
    const [, colour] = /UIColor\(named: "(\w+)"\)/.exec(source);
    expect(project.list(`${IOS_APP}/Images.xcassets`)).toContain(`${colour}.colorset`);
  });
});

describe('Android', () => {
  const readApplication = async () =>
    (await readXml(project.path('android/app/src/main/AndroidManifest.xml'))).manifest
      .application[0];

  test('a release has only the permissions that features use, and no internet', async () => {
    expect(await mergedPermissions(project, 'release', androidLibraries)).toEqual(
      [...BESIDES_GALLERY, ...GALLERY].sort(),
    );
  });

  test('a debug build can reach Metro', async () => {
    expect(await mergedPermissions(project, 'debug', androidLibraries)).toContain('INTERNET');
  });

  test('a build without the screenshot strip cannot read the gallery', async () => {
    const plain = copyProject();
    try {
      plain.prebuild(['--platform', 'android'], { EXPO_PUBLIC_SCREENSHOT_STRIP: 'off' });
      expect(await mergedPermissions(plain, 'release', androidLibraries)).toEqual(BESIDES_GALLERY);
    } finally {
      plain.remove();
    }
  });

  test('nothing is backed up or transferred to a new phone', async () => {
    const { $ } = await readApplication();
    expect($['android:allowBackup']).toBe('false');
    const resource = $['android:dataExtractionRules'].replace('@', '');
    const file = await readXml(project.path(`android/app/src/main/res/${resource}.xml`));
    for (const route of ['cloud-backup', 'device-transfer']) {
      const [{ include, exclude }] = file['data-extraction-rules'][route];
      expect(include).toBeUndefined();
      expect(exclude.map((rule) => rule.$)).toEqual(
        expect.arrayContaining(
          ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ domain, path: '.' })),
        ),
      );
    }
  });

  test("every one of expo-camera's scanners is switched off", async () => {
    const gradle = readInPackage('expo-camera/android/build.gradle');
    const switches = gradle.match(/expo\.camera\.[\w-]+-scanner-enabled/g);
    expect(switches).toHaveLength(2);
    expect(project.read('android/gradle.properties').split('\n')).toEqual(
      expect.arrayContaining(switches.map((name) => `${name}=false`)),
    );
    expect(linked.android.configuration?.buildFromSource).toContain('expo-camera');
    expect((await readApplication())['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });

  test('text is read by the bundled Latin model alone', () => {
    const gradle = readInPackage('expo-mlkit-ocr/android/build.gradle');
    expect(gradle.match(/com\.google[\w.]+:[\w-]+/g)).toEqual([
      'com.google.mlkit:text-recognition',
    ]);
  });

  test('the back button and the keyboard reach the app', async () => {
    const { $, activity } = await readApplication();
    expect($['android:enableOnBackInvokedCallback']).toBe('false');
    expect(activity[0].$['android:windowSoftInputMode']).toBe('adjustResize');
  });
});

describe('iOS', () => {
  const readPlist = (name) => plist.parse(project.read(`${IOS_APP}/${name}`));

  test('ML Kit and the barcode scanner are not linked', () => {
    const podspec = readInPackage('expo-mlkit-ocr/ios/ExpoMlkitOcr.podspec');
    const [, setting] = /if (ENV\['\w+'\]) != '1'\s+s\.dependency 'GoogleMLKit/.exec(podspec);
    expect(project.read('ios/Podfile').split('\n')[0]).toBe(`${setting} = '1'`);
    expect(JSON.parse(project.read('ios/Podfile.properties.json'))).toMatchObject({
      'expo.camera.barcode-scanner-enabled': 'false',
    });
  });

  test("the only usage strings are the app's own, for camera, Face ID and photos", () => {
    const usages = Object.entries(readPlist('Info.plist')).filter(([key]) => /Usage/.test(key));
    expect(Object.fromEntries(usages)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('scan paper'),
      NSFaceIDUsageDescription: expect.stringContaining('passcode'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('screenshots'),
    });
  });

  test('Documents is open neither to iCloud nor to the Files app', () => {
    expect(readPlist('PhotoOrganizer.entitlements')).toEqual({});
    expect(readPlist('Info.plist')).not.toHaveProperty('UIFileSharingEnabled');
  });

  test('the privacy manifest ships, and declares no collection and no tracking', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
    expect(project.read(`${IOS_APP}.xcodeproj/project.pbxproj`)).toContain(
      'PrivacyInfo.xcprivacy in Resources',
    );
  });
});
