import path from 'node:path';
import {
  PBXFileReference,
  PBXGroup,
  PBXNativeTarget,
  PBXVariantGroup,
  XcodeProject,
  type AnyBuildPhase,
} from '@bacons/xcode';

export const PBXPROJ_PATH = 'ios/Tallybell.xcodeproj/project.pbxproj';
export const APP_TARGET_NAME = 'Tallybell';
export const WIDGET_TARGET_NAME = 'TallybellWidget';

export function openXcodeProject(): XcodeProject {
  return XcodeProject.open(path.resolve(PBXPROJ_PATH));
}

export function getTarget(
  project: XcodeProject,
  targetName: string,
): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    candidate => candidate.props.name === targetName,
  );
  if (!target || !PBXNativeTarget.is(target)) {
    throw new Error(`${PBXPROJ_PATH}: missing target ${targetName}`);
  }
  return target;
}

// `getRealPath` throws for the children of a variant group.
function listVariantPaths(variantGroup: PBXVariantGroup): string[] {
  const directoryNames = variantGroup
    .getParents()
    .filter(parent => PBXGroup.is(parent))
    .map(group => group.props.path ?? '');
  return variantGroup.props.children.map(child =>
    path.join('ios', ...directoryNames, child.props.path ?? ''),
  );
}

/** The paths of the files in `buildPhase`. A localized file gives one path per language. */
export function listPhaseFiles(buildPhase: AnyBuildPhase): string[] {
  return buildPhase.getFileReferences().flatMap(reference => {
    if (PBXFileReference.is(reference)) {
      return path.relative('.', reference.getRealPath());
    }
    return PBXVariantGroup.is(reference) ? listVariantPaths(reference) : [];
  });
}

/** The settings of `target` in one configuration, including those inherited from the project. */
export function getBuildSettings(
  target: PBXNativeTarget,
  configurationName: string,
): Record<string, unknown> {
  const [projectSettings, targetSettings] = [target.project, target].map(
    owner =>
      owner.props.buildConfigurationList.props.buildConfigurations.find(
        configuration => configuration.props.name === configurationName,
      )?.props.buildSettings,
  );
  return { ...projectSettings, ...targetSettings };
}
