import { displayName } from '../../../app.json';
import { LANGUAGES } from '../../../src/domain/language';
import { readPlist, readStrings } from '../plistFile';
import {
  findMatches,
  IOS_APP_DIRECTORY,
  IOS_WIDGET_DIRECTORY,
  listFiles,
} from '../projectFiles';
import { checkIncludes, checkValues } from './comparisons';
import { APP_GROUP_ID, URL_SCHEME } from './identifiers';

// docs/release.md gives the reason for each.
const USAGE_DESCRIPTION_KEYS = [
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const BUNDLE_VALUES = {
  CFBundleDisplayName: displayName,
  CFBundleLocalizations: LANGUAGES,
  CFBundleShortVersionString: '$(MARKETING_VERSION)',
  CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
};

const ENTITLEMENTS = {
  'com.apple.security.application-groups': [APP_GROUP_ID],
};

const VALUES_BY_FILE_PATH: Record<string, Record<string, unknown>> = {
  [`${IOS_APP_DIRECTORY}/Info.plist`]: {
    ...BUNDLE_VALUES,
    CFBundleURLTypes: [
      {
        CFBundleTypeRole: 'Viewer',
        CFBundleURLName: '$(PRODUCT_BUNDLE_IDENTIFIER)',
        CFBundleURLSchemes: [URL_SCHEME],
      },
    ],
    UIApplicationSceneManifest: {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default Configuration',
            UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
          },
        ],
      },
    },
    UILaunchStoryboardName: 'BootSplash',
  },
  [`${IOS_WIDGET_DIRECTORY}/Info.plist`]: {
    ...BUNDLE_VALUES,
    NSExtension: {
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    },
  },
  [`${IOS_APP_DIRECTORY}/Tallybell.entitlements`]: ENTITLEMENTS,
  [`${IOS_WIDGET_DIRECTORY}/TallybellWidget.entitlements`]: ENTITLEMENTS,
};

function checkTexts(
  filePath: string,
  texts: Record<string, unknown>,
  expectedKeys: string[],
): string[] {
  const nonEmptyKeys = Object.keys(texts).filter(key => texts[key] !== '');
  return checkIncludes(filePath, nonEmptyKeys, expectedKeys);
}

function checkTranslations(
  directory: string,
  fileName: string,
  expectedKeys: string[],
): string[] {
  return LANGUAGES.flatMap(language => {
    const filePath = `${directory}/${language}.lproj/${fileName}`;
    return checkTexts(filePath, readStrings(filePath), expectedKeys);
  });
}

function checkUsageDescriptions(): string[] {
  const plistPath = `${IOS_APP_DIRECTORY}/Info.plist`;
  const plist = readPlist(plistPath);
  const declaredKeys = Object.keys(plist).filter(key =>
    key.endsWith('UsageDescription'),
  );
  const expectedKeys = [
    ...new Set([...USAGE_DESCRIPTION_KEYS, ...declaredKeys]),
  ];
  return [
    ...checkTexts(plistPath, plist, expectedKeys),
    ...checkTranslations(IOS_APP_DIRECTORY, 'InfoPlist.strings', expectedKeys),
  ];
}

export function checkIosPlists(): string[] {
  const widgetStringKeys = findMatches(
    listFiles(IOS_WIDGET_DIRECTORY, '.swift'),
    /(?<=LocalizedStringKey\(")\w+/g,
  );
  return [
    ...Object.entries(VALUES_BY_FILE_PATH).flatMap(([filePath, values]) =>
      checkValues(filePath, readPlist(filePath), values),
    ),
    ...checkUsageDescriptions(),
    ...checkTranslations(
      IOS_WIDGET_DIRECTORY,
      'Localizable.strings',
      widgetStringKeys,
    ),
  ];
}
