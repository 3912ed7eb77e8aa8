// Makes both native projects bundle exactly the fonts and sounds in assets/.

import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { PBXFileReference, type XcodeProject } from '@bacons/xcode';
import { build } from '@bacons/xcode/json';
import { ASSET_GROUPS, listTargetAssets, type AssetGroup } from './assetGroups';
import { readPlist, writePlist } from './plistFile';
import { listFiles, writeFile } from './projectFiles';
import { getTarget, openXcodeProject, PBXPROJ_PATH } from './xcodeProject';

function copyToAndroid(assetGroup: AssetGroup): void {
  const { sourceDirectory, extension, androidDirectory } = assetGroup;
  for (const copyPath of listFiles(androidDirectory, extension)) {
    rmSync(copyPath);
  }
  for (const assetPath of listFiles(sourceDirectory, extension)) {
    const copyPath = path.join(androidDirectory, path.basename(assetPath));
    writeFile(copyPath, readFileSync(assetPath));
  }
}

function linkToXcode(project: XcodeProject, assetGroup: AssetGroup): void {
  const { sourceDirectory, extension, xcodeGroupName } = assetGroup;
  const group = project.rootObject.props.mainGroup
    .getChildGroups()
    .find(candidate => candidate.props.name === xcodeGroupName);
  if (!group) {
    throw new Error(`${PBXPROJ_PATH}: missing group ${xcodeGroupName}`);
  }

  const fileReferences = group.props.children.filter(child =>
    PBXFileReference.is(child),
  );
  fileReferences
    .filter(fileReference => !existsSync(fileReference.getRealPath()))
    .forEach(fileReference => fileReference.removeFromProject());

  const targetAssets = listTargetAssets();
  for (const assetPath of listFiles(sourceDirectory, extension)) {
    const fileName = path.basename(assetPath);
    const fileReference =
      fileReferences.find(candidate => candidate.props.path === fileName) ??
      group.createFile({ path: fileName, sourceTree: '<group>' });
    for (const { targetName, assetPaths } of targetAssets) {
      if (assetPaths.includes(assetPath)) {
        getTarget(project, targetName)
          .getResourcesBuildPhase()
          .ensureFile({ fileRef: fileReference });
      }
    }
  }
}

function registerIosFonts(): void {
  for (const { targetName, fontFileNames } of listTargetAssets()) {
    const plistPath = `ios/${targetName}/Info.plist`;
    const plist = readPlist(plistPath);
    if (!isDeepStrictEqual(plist.UIAppFonts, fontFileNames)) {
      writePlist(plistPath, { ...plist, UIAppFonts: fontFileNames });
    }
  }
}

function linkAssets(): void {
  const project = openXcodeProject();
  for (const assetGroup of ASSET_GROUPS) {
    copyToAndroid(assetGroup);
    linkToXcode(project, assetGroup);
  }
  // @bacons/xcode serializes an unset attribute as `name = undefined;`.
  const pbxproj = build(project.toJSON()).replace(/\w+ = undefined; /g, '');
  writeFile(PBXPROJ_PATH, pbxproj);
  registerIosFonts();
}

linkAssets();
