import { createProjectCopy } from './projectCopy';

const PBXPROJ_PATH = 'ios/Tallybell.xcodeproj/project.pbxproj';
const INFO_PLIST_PATH = 'ios/Tallybell/Info.plist';
const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;
const MAIN_ACTIVITY_PATH = `${ANDROID_MAIN_DIRECTORY}/java/app/tallybell/MainActivity.kt`;

let project;

beforeEach(() => {
  project = createProjectCopy();
});

afterEach(() => project.removeCopy());

function runStaticChecks() {
  return project.runScript('checkNative.ts', '--static');
}

function expectFailure(expectedError) {
  expect(runStaticChecks()).toEqual({
    status: 1,
    stderr: expect.stringContaining(expectedError),
  });
}

it('passes on the unmodified projects', () => {
  expect(runStaticChecks()).toEqual({ status: 0, stderr: '' });
});

it.each([
  [
    'the widget target',
    PBXPROJ_PATH,
    /(?<=targets = \([^)]*)\w{24} \/\* TallybellWidget \*\/,/,
    'missing target TallybellWidget',
  ],
  [
    'the embed phase',
    PBXPROJ_PATH,
    /\w+ \/\* Embed Foundation Extensions \*\/,/,
    'missing TallybellWidget.appex',
  ],
  [
    'the target dependency',
    PBXPROJ_PATH,
    /\w+ \/\* PBXTargetDependency \*\/,/,
    'dependencies: missing TallybellWidget',
  ],
  [
    'AVFoundation',
    PBXPROJ_PATH,
    /\w+ \/\* AVFoundation.framework in Frameworks \*\/,/,
    'missing AVFoundation.framework',
  ],
  [
    'an iOS sound reference',
    PBXPROJ_PATH,
    /\w+ \/\* add_five.wav in Resources \*\/,/,
    'missing assets/sounds/add_five.wav',
  ],
  [
    'an iOS font registration',
    INFO_PLIST_PATH,
    '<string>Inter-Bold.ttf</string>',
    'UIAppFonts must be',
  ],
  [
    "the app's entitlement",
    'ios/Tallybell/Tallybell.entitlements',
    '<string>group.app.tallybell</string>',
    'application-groups must be',
  ],
  [
    "the widget's entitlement",
    'ios/TallybellWidget/TallybellWidget.entitlements',
    '<string>group.app.tallybell</string>',
    'application-groups must be',
  ],
  [
    'a usage string',
    INFO_PLIST_PATH,
    /<key>NSFaceIDUsageDescription.*\n.*/,
    'Info.plist: missing NSFaceIDUsageDescription',
  ],
  [
    'a translated usage string',
    'ios/Tallybell/ko.lproj/InfoPlist.strings',
    /"NSFaceID.*/,
    'ko.lproj/InfoPlist.strings: missing NSFaceIDUsageDescription',
  ],
  [
    'the widget receiver',
    MANIFEST_PATH,
    /<receiver.*<\/receiver>/s,
    'missing manifest/application/receiver with',
  ],
  [
    "the widget's time zone action",
    MANIFEST_PATH,
    /<.*TIMEZONE_CHANGED.*/,
    'android.intent.action.TIMEZONE_CHANGED',
  ],
  [
    "the widget's midnight alarm",
    `${ANDROID_MAIN_DIRECTORY}/java/app/tallybell/ProgressWidget.kt`,
    'scheduleMidnightAlarm(context)',
    'missing scheduleMidnightAlarm',
  ],
  [
    'the exact alarm permission',
    MANIFEST_PATH,
    /<.*SCHEDULE_EXACT_ALARM.*/,
    'SCHEDULE_EXACT_ALARM',
  ],
  [
    'the data extraction attribute',
    MANIFEST_PATH,
    /android:dataExtractionRules.*/,
    'dataExtractionRules',
  ],
  [
    'an Android translation',
    `${ANDROID_MAIN_DIRECTORY}/res/values-fr/strings.xml`,
    /<.*widget_name.*/,
    'missing string/widget_name',
  ],
  [
    'the fragment factory',
    MAIN_ACTIVITY_PATH,
    /supportFragmentManager.*/,
    'missing fragmentFactory',
  ],
  ['a Kotlin brace', MAIN_ACTIVITY_PATH, /}\n$/, 'invalid kotlin'],
  [
    'a Swift brace',
    'ios/Tallybell/SceneDelegate.swift',
    /}\n$/,
    'invalid swift',
  ],
])('fails when %s is removed', (_, filePath, pattern, expectedError) => {
  project.replaceText(filePath, pattern, '');

  expectFailure(expectedError);
});

it.each([
  'assets/fonts/Inter-Medium.ttf',
  'assets/sounds/rep_duck.wav',
  `${ANDROID_MAIN_DIRECTORY}/assets/fonts/Inter-Medium.ttf`,
  `${ANDROID_MAIN_DIRECTORY}/res/raw/rep_duck.wav`,
  'ios/TallybellWidget/ProgressRing.swift',
])('fails when the file %s is removed', filePath => {
  project.removeFile(filePath);

  expectFailure(`${filePath}: file does not exist`);
});

it('fails when the Android copy of a sound is stale', () => {
  project.writeFile('assets/sounds/rep_duck.wav', 'regenerated');

  expectFailure(
    'raw/rep_duck.wav: content is stale; run "npm run link:assets"',
  );
});

it('fails when the manifest declares USE_EXACT_ALARM', () => {
  project.replaceText(
    MANIFEST_PATH,
    '<application',
    '<uses-permission android:name="android.permission.USE_EXACT_ALARM" /><application',
  );

  expectFailure('unexpected permission android.permission.USE_EXACT_ALARM');
});

it.each([
  [PBXPROJ_PATH, /(?<=MARKETING_VERSION = )[\d.]+/, 'received "0.9.0"'],
  [
    'android/app/build.gradle',
    /(?<=versionName ")[\d.]+/,
    'missing versionName',
  ],
])(
  'fails when the version in %s differs from package.json',
  (filePath, pattern, expectedError) => {
    project.replaceText(filePath, pattern, '0.9.0');

    expectFailure(expectedError);
  },
);
