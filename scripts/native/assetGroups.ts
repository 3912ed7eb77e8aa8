import path from 'node:path';
import { fontFamilies } from '../../src/theme/typography';
import {
  ANDROID_MAIN_DIRECTORY,
  ANDROID_RESOURCE_DIRECTORY,
  listFiles,
} from './projectFiles';
import { APP_TARGET_NAME, WIDGET_TARGET_NAME } from './xcodeProject';

export interface AssetGroup {
  sourceDirectory: string;
  extension: string;
  /** Holds copies, because Android requires its own directory layout. */
  androidDirectory: string;
  /** The Xcode group whose path is `sourceDirectory`. */
  xcodeGroupName: string;
}

export const ASSET_GROUPS: AssetGroup[] = [
  {
    sourceDirectory: 'assets/fonts',
    extension: '.ttf',
    androidDirectory: `${ANDROID_MAIN_DIRECTORY}/assets/fonts`,
    xcodeGroupName: 'Fonts',
  },
  {
    sourceDirectory: 'assets/sounds',
    extension: '.wav',
    androidDirectory: `${ANDROID_RESOURCE_DIRECTORY}/raw`,
    xcodeGroupName: 'Sounds',
  },
];

export function getFontPath(fontFamily: string): string {
  return path.join('assets/fonts', `${fontFamily}.ttf`);
}

interface TargetAssets {
  targetName: string;
  assetPaths: string[];
  /** The value of `UIAppFonts`. */
  fontFileNames: string[];
}

/** The assets that each iOS target bundles. */
export function listTargetAssets(): TargetAssets[] {
  return Object.entries({
    [APP_TARGET_NAME]: ASSET_GROUPS.flatMap(group =>
      listFiles(group.sourceDirectory, group.extension),
    ),
    [WIDGET_TARGET_NAME]: [fontFamilies.bold, fontFamilies.extraBold].map(
      getFontPath,
    ),
  }).map(([targetName, assetPaths]) => ({
    targetName,
    assetPaths,
    fontFileNames: assetPaths
      .filter(assetPath => assetPath.endsWith('.ttf'))
      .map(assetPath => path.basename(assetPath)),
  }));
}
