import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readPlist } from '../plistFile';
import {
  findMatches,
  IOS_APP_DIRECTORY,
  IOS_WIDGET_DIRECTORY,
  listFiles,
} from '../projectFiles';
import { checkFilesExist, checkIncludes } from './comparisons';

const IMAGE_SET_NAMES = ['AppIcon.appiconset', 'BootSplashLogo.imageset'];

function listImagePaths(imageSetName: string): string[] {
  const directory = `${IOS_APP_DIRECTORY}/Images.xcassets/${imageSetName}`;
  const { images } = JSON.parse(
    readFileSync(`${directory}/Contents.json`, 'utf8'),
  ) as {
    images: { filename: string }[];
  };
  return images.map(image => path.join(directory, image.filename));
}

/** The images that the asset catalog names exist, as do the colours and fonts that the widget names. */
export function checkIosResources(): string[] {
  const swiftPaths = listFiles(IOS_WIDGET_DIRECTORY, '.swift');
  const colorNames = findMatches(swiftPaths, /(?<=\bColor\(")\w+/g);
  const fontNames = findMatches(swiftPaths, /(?<=\.custom\(")[\w-]+/g);
  const plistPath = `${IOS_WIDGET_DIRECTORY}/Info.plist`;
  return [
    ...checkFilesExist(IMAGE_SET_NAMES.flatMap(listImagePaths)),
    ...checkFilesExist(
      colorNames.map(
        name =>
          `${IOS_WIDGET_DIRECTORY}/Colors.xcassets/${name}.colorset/Contents.json`,
      ),
    ),
    ...checkIncludes(
      `${plistPath} UIAppFonts`,
      (readPlist(plistPath).UIAppFonts ?? []) as string[],
      fontNames.map(name => `${name}.ttf`),
    ),
  ];
}
