import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fontFamilies } from '../../../src/theme/typography';
import { SOUND_RENDERERS } from '../../sounds/soundFiles';
import {
  ASSET_GROUPS,
  getFontPath,
  listTargetAssets,
  type AssetGroup,
} from '../assetGroups';
import { createColorResources } from '../colorResources';
import { readPlist } from '../plistFile';
import { listFiles } from '../projectFiles';
import { getTarget, listPhaseFiles, openXcodeProject } from '../xcodeProject';
import { checkFilesExist, checkIncludes, checkValues } from './comparisons';

function checkSourceAssets(): string[] {
  const soundNames = Object.keys(SOUND_RENDERERS);
  return checkFilesExist([
    ...Object.values(fontFamilies).map(getFontPath),
    ...soundNames.map(soundName => `assets/sounds/${soundName}.wav`),
  ]);
}

function checkContent(filePath: string, expectedContent: Buffer): string[] {
  const isStale =
    existsSync(filePath) && !readFileSync(filePath).equals(expectedContent);
  return isStale
    ? [`${filePath}: content is stale`]
    : checkFilesExist([filePath]);
}

function checkAndroidCopies(assetGroup: AssetGroup): string[] {
  const { sourceDirectory, extension, androidDirectory } = assetGroup;
  const orphanPaths = listFiles(androidDirectory, extension).filter(
    copyPath =>
      !existsSync(path.join(sourceDirectory, path.basename(copyPath))),
  );
  return [
    ...listFiles(sourceDirectory, extension).flatMap(assetPath =>
      checkContent(
        path.join(androidDirectory, path.basename(assetPath)),
        readFileSync(assetPath),
      ),
    ),
    ...orphanPaths.map(
      copyPath => `${copyPath}: no source in ${sourceDirectory}`,
    ),
  ];
}

function checkIosReferences(): string[] {
  const project = openXcodeProject();
  return listTargetAssets().flatMap(
    ({ targetName, assetPaths, fontFileNames }) => {
      const buildPhase = getTarget(
        project,
        targetName,
      ).getResourcesBuildPhase();
      const plistPath = `ios/${targetName}/Info.plist`;
      return [
        ...checkIncludes(
          `${targetName} resources`,
          listPhaseFiles(buildPhase),
          assetPaths,
        ),
        ...checkValues(plistPath, readPlist(plistPath), {
          UIAppFonts: fontFileNames,
        }),
      ];
    },
  );
}

export function checkAssets(): string[] {
  const linkErrors = [
    ...ASSET_GROUPS.flatMap(checkAndroidCopies),
    ...checkIosReferences(),
  ];
  const colorErrors = createColorResources().flatMap(({ filePath, content }) =>
    checkContent(filePath, Buffer.from(content)),
  );
  return [
    ...checkSourceAssets(),
    ...linkErrors.map(error => `${error}; run "npm run link:assets"`),
    ...colorErrors.map(error => `${error}; run "npm run generate:icons"`),
  ];
}
