import { createProjectCopy } from './projectCopy';

const PBXPROJ = 'ios/Tallybell.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Tallybell/Info.plist';
const ANDROID_MAIN = 'android/app/src/main';
const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const MAIN_ACTIVITY = `${ANDROID_MAIN}/java/app/tallybell/MainActivity.kt`;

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
    PBXPROJ,
    /(?<=targets = \([^)]*)\w{24} \/\* TallybellWidget \*\/,/,
    'missing target TallybellWidget',
  ],
  [
    'the embed phase',
    PBXPROJ,
    /\w+ \/\* Embed Foundation Extensions \*\/,/,
    'missing TallybellWidget.appex',
  ],
  [
    'the target dependency',
    PBXPROJ,
    /\w+ \/\* PBXTargetDependency \*\/,/,
    'dependencies: missing TallybellWidget',
  ],
  [
    'AVFoundation',
    PBXPROJ,
    /\w+ \/\* AVFoundation.framework in Frameworks \*\/,/,
    'missing AVFoundation.framework',
  ],
  [
    'an iOS sound reference',
    PBXPROJ,
    /\w+ \/\* add_five.wav in Resources \*\/,/,
    'missing assets/sounds/add_five.wav',
  ],
  [
    'an iOS font registration',
    INFO_PLIST,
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
    INFO_PLIST,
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
    MANIFEST,
    /<receiver.*<\/receiver>/s,
    'missing manifest/application/receiver with',
  ],
  [
    "the widget's time zone action",
    MANIFEST,
    /<.*TIMEZONE_CHANGED.*/,
    'android.intent.action.TIMEZONE_CHANGED',
  ],
  [
    "the widget's midnight alarm",
    `${ANDROID_MAIN}/java/app/tallybell/ProgressWidget.kt`,
    'scheduleMidnightAlarm(context)',
    'missing scheduleMidnightAlarm',
  ],
  [
    'the exact alarm permission',
    MANIFEST,
    /<.*SCHEDULE_EXACT_ALARM.*/,
    'SCHEDULE_EXACT_ALARM',
  ],
  [
    'the data extraction attribute',
    MANIFEST,
    /android:dataExtractionRules.*/,
    'dataExtractionRules',
  ],
  [
    'an Android translation',
    `${ANDROID_MAIN}/res/values-fr/strings.xml`,
    /<.*widget_name.*/,
    'missing string/widget_name',
  ],
  [
    'the fragment factory',
    MAIN_ACTIVITY,
    /supportFragmentManager.*/,
    'missing fragmentFactory',
  ],
  ['a Kotlin brace', MAIN_ACTIVITY, /}\n$/, 'invalid kotlin'],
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
  `${ANDROID_MAIN}/assets/fonts/Inter-Medium.ttf`,
  `${ANDROID_MAIN}/res/raw/rep_duck.wav`,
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
    MANIFEST,
    '<application',
    '<uses-permission android:name="android.permission.USE_EXACT_ALARM" /><application',
  );

  expectFailure('unexpected permission android.permission.USE_EXACT_ALARM');
});

it.each([
  [PBXPROJ, /(?<=MARKETING_VERSION = )[\d.]+/, 'received "0.9.0"'],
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
