import path from 'node:path';
import { LANGUAGES } from '../../../src/domain/language';
import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_RESOURCE_DIRECTORY,
  findMatches,
  listFiles,
} from '../projectFiles';
import { findElements, listAttributeValues, readXml } from '../xmlFile';
import { checkIncludes } from './comparisons';
import { NOTIFICATION_ICON_NAME } from './identifiers';

/** Defined by AppCompat and react-native-android-widget. */
const LIBRARY_RESOURCE_PATTERN = /^(drawable\/abc_|layout\/rn_widget$)/;

/** The resources that a file defines, each as `type/name`. */
function listDefinedResources(filePath: string): string[] {
  const { dir, name } = path.parse(filePath);
  const [directoryType] = path.basename(dir).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${name}`];
  }
  const root = readXml(filePath);
  return ['color', 'string', 'style'].flatMap(type =>
    listAttributeValues(root, `resources/${type}`, 'name').map(
      valueName => `${type}/${valueName}`,
    ),
  );
}

function checkReferences(): string[] {
  const references = findMatches(
    listFiles(ANDROID_MAIN_DIRECTORY, '.xml'),
    /(?<=@)(color|drawable|layout|mipmap|string|style|xml)\/\w+/g,
  ).filter(reference => !LIBRARY_RESOURCE_PATTERN.test(reference));
  return checkIncludes(
    ANDROID_RESOURCE_DIRECTORY,
    listFiles(ANDROID_RESOURCE_DIRECTORY, '.png', '.xml').flatMap(
      listDefinedResources,
    ),
    [...references, `drawable/${NOTIFICATION_ICON_NAME}`],
  );
}

function checkTranslations(): string[] {
  const defaultStrings = readXml(
    `${ANDROID_RESOURCE_DIRECTORY}/values/strings.xml`,
  );
  const translatableResources = findElements(defaultStrings, 'resources/string')
    .filter(element => element.translatable !== 'false')
    .map(element => `string/${element.name as string}`);
  return LANGUAGES.filter(language => language !== 'en').flatMap(language => {
    const filePath = `${ANDROID_RESOURCE_DIRECTORY}/values-${language}/strings.xml`;
    return checkIncludes(
      filePath,
      listDefinedResources(filePath),
      translatableResources,
    );
  });
}

export function checkAndroidResources(): string[] {
  return [...checkReferences(), ...checkTranslations()];
}
