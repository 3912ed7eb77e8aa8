import path from 'node:path';
import { PBXCopyFilesBuildPhase, type PBXNativeTarget } from '@bacons/xcode';
import { version } from '../../../package.json';
import { listFiles } from '../projectFiles';
import {
  APP_TARGET_NAME,
  getBuildSettings,
  getTarget,
  listPhaseFiles,
  openXcodeProject,
  WIDGET_TARGET_NAME,
} from '../xcodeProject';
import { checkFilesExist, checkIncludes, checkValues } from './comparisons';
import { APPLICATION_ID, WIDGET_BUNDLE_ID } from './identifiers';

const SOURCE_EXTENSIONS = ['.swift', '.mm'];
const RESOURCE_EXTENSIONS = ['.storyboard', '.strings', '.xcassets'];
/** The `dstSubfolderSpec` of an app bundle's PlugIns directory. */
const PLUGINS_DESTINATION = 13;

function checkBuildSettings(
  target: PBXNativeTarget,
  bundleId: string,
  buildNumber: unknown,
): string[] {
  const { name } = target.props;
  return ['Debug', 'Release'].flatMap(configurationName =>
    checkValues(
      `${name} ${configurationName}`,
      getBuildSettings(target, configurationName),
      {
        CODE_SIGN_ENTITLEMENTS: `${name}/${name}.entitlements`,
        CURRENT_PROJECT_VERSION: buildNumber,
        INFOPLIST_FILE: `${name}/Info.plist`,
        MARKETING_VERSION: version,
        PRODUCT_BUNDLE_IDENTIFIER: bundleId,
        TARGETED_DEVICE_FAMILY: '1,2',
      },
    ),
  );
}

/** Every file that `target` builds exists, and every file in its directory is built. */
function checkMembership(target: PBXNativeTarget): string[] {
  const { name } = target.props;
  const directory = `ios/${name}`;
  const sourcePaths = listPhaseFiles(target.getSourcesBuildPhase());
  const resourcePaths = listPhaseFiles(target.getResourcesBuildPhase());
  return [
    ...checkFilesExist([...sourcePaths, ...resourcePaths]),
    ...checkIncludes(`${name} sources`, sourcePaths, [
      ...listFiles(directory, ...SOURCE_EXTENSIONS),
      ...listFiles('ios/Shared', ...SOURCE_EXTENSIONS),
    ]),
    ...checkIncludes(`${name} resources`, resourcePaths, [
      ...listFiles(directory, ...RESOURCE_EXTENSIONS),
      path.join(directory, 'PrivacyInfo.xcprivacy'),
    ]),
  ];
}

function checkAppLinks(appTarget: PBXNativeTarget): string[] {
  const { name, dependencies, buildPhases } = appTarget.props;
  const embeddedPaths = buildPhases
    .filter(phase => PBXCopyFilesBuildPhase.is(phase))
    .filter(
      phase => Number(phase.props.dstSubfolderSpec) === PLUGINS_DESTINATION,
    )
    .flatMap(listPhaseFiles);
  const frameworkPaths = listPhaseFiles(appTarget.getFrameworksBuildPhase());
  return [
    ...checkIncludes(
      `${name} dependencies`,
      dependencies.map(dependency => dependency.props.target?.props.name),
      [WIDGET_TARGET_NAME],
    ),
    ...checkIncludes(
      `${name} embedded extensions`,
      embeddedPaths.map(filePath => path.basename(filePath)),
      [`${WIDGET_TARGET_NAME}.appex`],
    ),
    // react-native-sound uses AVFoundation, and its podspec does not link it.
    ...checkIncludes(
      `${name} frameworks`,
      frameworkPaths.map(filePath => path.basename(filePath)),
      ['AVFoundation.framework'],
    ),
  ];
}

export function checkIosTargets(): string[] {
  const project = openXcodeProject();
  const appTarget = getTarget(project, APP_TARGET_NAME);
  const widgetTarget = getTarget(project, WIDGET_TARGET_NAME);
  const buildNumber = getBuildSettings(
    appTarget,
    'Release',
  ).CURRENT_PROJECT_VERSION;
  return [
    ...checkBuildSettings(appTarget, APPLICATION_ID, buildNumber),
    ...checkBuildSettings(widgetTarget, WIDGET_BUNDLE_ID, buildNumber),
    ...checkMembership(appTarget),
    ...checkMembership(widgetTarget),
    ...checkAppLinks(appTarget),
  ];
}
