import { existsSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import type { Platform } from '../projectFiles';
import { runReactNativeCli } from '../runCommand';
import { checkIncludes } from './comparisons';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const ANDROID_ONLY_PACKAGES = [
  'react-native-android-widget',
  'react-native-share',
];

export function checkAutolinking(): string[] {
  const config = JSON.parse(runReactNativeCli(['config'])) as CliConfig;
  const listLinkedPackages = (platform: Platform): string[] =>
    Object.entries(config.dependencies)
      .filter(([, { platforms }]) => platforms[platform])
      .map(([packageName]) => packageName);
  const nativePackages = Object.keys(dependencies).filter(packageName =>
    existsSync(`node_modules/${packageName}/android`),
  );
  const iosPackages = listLinkedPackages('ios');

  return [
    ...checkIncludes(
      'Android autolinking',
      listLinkedPackages('android'),
      nativePackages,
    ),
    ...checkIncludes(
      'iOS autolinking',
      iosPackages,
      nativePackages.filter(
        packageName => !ANDROID_ONLY_PACKAGES.includes(packageName),
      ),
    ),
    ...iosPackages
      .filter(packageName => ANDROID_ONLY_PACKAGES.includes(packageName))
      .map(packageName => `iOS autolinking: unexpected ${packageName}`),
  ];
}
