import { rmSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../../package.json';
import {
  findMatches,
  IOS_APP_DIRECTORY,
  listFiles,
  PLATFORMS,
} from '../projectFiles';
import { runCommand } from '../runCommand';
import { checkFileContains, checkIncludes } from './comparisons';

const OUTPUT_DIRECTORY = 'output/native/codegen';

/** Generates the code of every spec, and checks it against the app's own native modules. */
export function checkCodegen(): string[] {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const platform of PLATFORMS) {
    runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      `--targetPlatform=${platform}`,
      `--outputPath=${OUTPUT_DIRECTORY}/${platform}`,
    ]);
  }

  const javaClassNames = listFiles(OUTPUT_DIRECTORY, '.java').map(
    filePath => path.parse(filePath).name,
  );
  const protocolNames = findMatches(
    listFiles(OUTPUT_DIRECTORY, '.h'),
    /(?<=@protocol )\w+/g,
  );
  return [
    ...checkIncludes('Android codegen', javaClassNames, [
      'NativeAppSwitcherCoverSpec',
    ]),
    ...Object.entries(codegenConfig.ios.modulesProvider).flatMap(
      ([moduleName, className]) => {
        const protocolName = `Native${moduleName}Spec`;
        return [
          ...checkIncludes('iOS codegen', protocolNames, [protocolName]),
          ...checkFileContains(`${IOS_APP_DIRECTORY}/${className}.mm`, [
            `@interface ${className} : NSObject <${protocolName}>`,
            `return @"${moduleName}";`,
          ]),
        ];
      },
    ),
  ];
}
