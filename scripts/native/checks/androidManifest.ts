import { LANGUAGES } from '../../../src/domain/language';
import {
  ANDROID_MANIFEST_PATH,
  ANDROID_RESOURCE_DIRECTORY,
  ANDROID_SOURCE_DIRECTORY,
} from '../projectFiles';
import { findElements, listAttributeValues, readXml } from '../xmlFile';
import { checkFilesExist } from './comparisons';
import { APPLICATION_ID, URL_SCHEME } from './identifiers';

type ExpectedElement = [tagPath: string, attributes: Record<string, string>];

const PERMISSION_TAG_PATH = 'manifest/uses-permission';
const APPLICATION_TAG_PATH = 'manifest/application';
const ACTIVITY_TAG_PATH = `${APPLICATION_TAG_PATH}/activity`;
const RECEIVER_TAG_PATH = `${APPLICATION_TAG_PATH}/receiver`;

// docs/release.md gives the reason for each.
const PERMISSIONS: Record<string, string>[] = [
  { name: 'android.permission.INTERNET' },
  { name: 'android.permission.POST_NOTIFICATIONS' },
  { name: 'android.permission.RECEIVE_BOOT_COMPLETED' },
  { name: 'android.permission.SCHEDULE_EXACT_ALARM' },
  { name: 'android.permission.USE_BIOMETRIC' },
  { name: 'android.permission.VIBRATE' },
  { name: 'android.permission.ACCESS_NOTIFICATION_POLICY', node: 'remove' },
  { name: 'android.permission.FOREGROUND_SERVICE', node: 'remove' },
  { name: 'android.permission.READ_EXTERNAL_STORAGE', node: 'remove' },
  { name: 'android.permission.WRITE_EXTERNAL_STORAGE', node: 'remove' },
];

const WIDGET_ACTIONS = [
  'android.appwidget.action.APPWIDGET_UPDATE',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
  `${APPLICATION_ID}.WIDGET_CLICK`,
];

const MANIFEST_ELEMENTS: ExpectedElement[] = [
  ...PERMISSIONS.map<ExpectedElement>(attributes => [
    PERMISSION_TAG_PATH,
    attributes,
  ]),
  [APPLICATION_TAG_PATH, { name: '.MainApplication' }],
  [APPLICATION_TAG_PATH, { icon: '@mipmap/ic_launcher' }],
  [APPLICATION_TAG_PATH, { allowBackup: 'false' }],
  [APPLICATION_TAG_PATH, { dataExtractionRules: '@xml/data_extraction_rules' }],
  [APPLICATION_TAG_PATH, { localeConfig: '@xml/locales_config' }],
  [ACTIVITY_TAG_PATH, { launchMode: 'singleTask', theme: '@style/BootTheme' }],
  [
    `${ACTIVITY_TAG_PATH}/intent-filter/action`,
    { name: 'android.intent.action.MAIN' },
  ],
  [
    `${ACTIVITY_TAG_PATH}/intent-filter/action`,
    { name: 'android.intent.action.VIEW' },
  ],
  [
    `${ACTIVITY_TAG_PATH}/intent-filter/category`,
    { name: 'android.intent.category.LAUNCHER' },
  ],
  [
    `${ACTIVITY_TAG_PATH}/intent-filter/category`,
    { name: 'android.intent.category.DEFAULT' },
  ],
  [
    `${ACTIVITY_TAG_PATH}/intent-filter/data`,
    { scheme: URL_SCHEME, host: 'home' },
  ],
  [RECEIVER_TAG_PATH, { name: '.ProgressWidget' }],
  ...WIDGET_ACTIONS.map<ExpectedElement>(name => [
    `${RECEIVER_TAG_PATH}/intent-filter/action`,
    { name },
  ]),
  [
    `${RECEIVER_TAG_PATH}/meta-data`,
    {
      name: 'android.appwidget.provider',
      resource: '@xml/progress_widget_info',
    },
  ],
];

const XML_DIRECTORY = `${ANDROID_RESOURCE_DIRECTORY}/xml`;

const ELEMENTS_BY_FILE_PATH: Record<string, ExpectedElement[]> = {
  [ANDROID_MANIFEST_PATH]: MANIFEST_ELEMENTS,
  [`${XML_DIRECTORY}/progress_widget_info.xml`]: [
    ['appwidget-provider', { updatePeriodMillis: '1800000' }],
  ],
  [`${XML_DIRECTORY}/locales_config.xml`]: LANGUAGES.map(name => [
    'locale-config/locale',
    { name },
  ]),
  [`${XML_DIRECTORY}/data_extraction_rules.xml`]: [
    'root',
    'file',
    'database',
    'sharedpref',
  ].flatMap(domain => [
    ['data-extraction-rules/cloud-backup/exclude', { domain }],
    ['data-extraction-rules/device-transfer/exclude', { domain }],
  ]),
};

function checkElements(
  filePath: string,
  expectedElements: ExpectedElement[],
): string[] {
  const root = readXml(filePath);
  const hasElement = ([tagPath, attributes]: ExpectedElement): boolean =>
    findElements(root, tagPath).some(element =>
      Object.entries(attributes).every(
        ([name, value]) => element[name] === value,
      ),
    );
  return expectedElements
    .filter(expectedElement => !hasElement(expectedElement))
    .map(
      ([tagPath, attributes]) =>
        `${filePath}: missing ${tagPath} with ${JSON.stringify(attributes)}`,
    );
}

/** Checks the manifest and the XML configuration files that it references. */
export function checkAndroidManifest(): string[] {
  const manifest = readXml(ANDROID_MANIFEST_PATH);
  const classPaths = [
    APPLICATION_TAG_PATH,
    ACTIVITY_TAG_PATH,
    RECEIVER_TAG_PATH,
  ]
    .flatMap(tagPath => listAttributeValues(manifest, tagPath, 'name'))
    .map(
      className =>
        `${ANDROID_SOURCE_DIRECTORY}${className.replaceAll('.', '/')}.kt`,
    );
  const unexpectedPermissions = listAttributeValues(
    manifest,
    PERMISSION_TAG_PATH,
    'name',
  ).filter(name => !PERMISSIONS.some(permission => permission.name === name));

  return [
    ...Object.entries(ELEMENTS_BY_FILE_PATH).flatMap(([filePath, elements]) =>
      checkElements(filePath, elements),
    ),
    ...checkFilesExist(classPaths),
    ...unexpectedPermissions.map(
      name => `${ANDROID_MANIFEST_PATH}: unexpected permission ${name}`,
    ),
  ];
}
