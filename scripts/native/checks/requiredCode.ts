import { name as appName } from '../../../app.json';
import { version } from '../../../package.json';
import { WIDGET_STATES } from '../../../src/domain/widgetSnapshot';
import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_APP_DIRECTORY,
  IOS_WIDGET_DIRECTORY,
} from '../projectFiles';
import { checkFileContains } from './comparisons';
import { APP_GROUP_ID, APPLICATION_ID, URL_SCHEME } from './identifiers';

/** Code whose absence or mismatch no compiler reports. */
const SNIPPETS_BY_FILE_PATH: Record<string, string[]> = {
  'android/gradle.properties': ['edgeToEdgeEnabled=true', 'hermesEnabled=true'],
  'android/build.gradle': ['@notifee/react-native/android/libs'],
  'android/app/build.gradle': [
    `applicationId "${APPLICATION_ID}"`,
    `versionName "${version}"`,
    'signingConfigs.findByName("release")',
  ],
  [`${ANDROID_SOURCE_DIRECTORY}/MainActivity.kt`]: [
    'fragmentFactory = RNScreensFragmentFactory()',
    'RNBootSplash.init(',
    `getMainComponentName(): String = "${appName}"`,
  ],
  [`${ANDROID_SOURCE_DIRECTORY}/MainApplication.kt`]: [
    'add(AppSwitcherCoverPackage())',
  ],
  [`${ANDROID_SOURCE_DIRECTORY}/ProgressWidget.kt`]: [
    'scheduleMidnightAlarm(context)',
  ],
  [`${IOS_APP_DIRECTORY}/AppDelegate.swift`]: [
    'RNBootSplash.initWithStoryboard("BootSplash"',
  ],
  [`${IOS_APP_DIRECTORY}/SceneDelegate.swift`]: [
    `withModuleName: "${appName}"`,
    'RCTLinkingManager.application(',
  ],
  'ios/Shared/WidgetSnapshotFile.swift': [`"${APP_GROUP_ID}"`],
  [`${IOS_WIDGET_DIRECTORY}/ProgressWidgetView.swift`]: [
    '.containerBackground(for: .widget)',
    `.widgetURL(URL(string: "${URL_SCHEME}://home"))`,
  ],
  [`${IOS_WIDGET_DIRECTORY}/WidgetSnapshot.swift`]: [
    `case ${WIDGET_STATES.join(', ')}`,
  ],
};

export function checkRequiredCode(): string[] {
  return Object.entries(SNIPPETS_BY_FILE_PATH).flatMap(([filePath, snippets]) =>
    checkFileContains(filePath, snippets),
  );
}
