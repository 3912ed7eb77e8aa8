import { readFileSync } from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readPlist, readStrings } from '../plistFile';
import {
  ANDROID_MAIN_DIRECTORY,
  IOS_SOURCE_DIRECTORIES,
  listFiles,
} from '../projectFiles';
import { readXml } from '../xmlFile';

registerDynamicLanguage({ kotlin, swift });

const DIRECTORIES = [
  ANDROID_MAIN_DIRECTORY,
  ...IOS_SOURCE_DIRECTORIES,
  'ios/Tallybell.xcodeproj',
];

function listInvalidNodes(node: SgNode): SgNode[] {
  // The parser represents a missing token as a zero-width leaf, not as an ERROR node.
  const isInvalid =
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node] : node.children().flatMap(listInvalidNodes);
}

function validateSource(language: string, filePath: string): void {
  const root = parse(language, readFileSync(filePath, 'utf8')).root();
  const [invalidNode] = listInvalidNodes(root);
  if (invalidNode) {
    throw new SyntaxError(
      `invalid ${language} at line ${invalidNode.range().start.line + 1}`,
    );
  }
}

function validatePbxproj(filePath: string): void {
  readPlist(filePath);
  if (readFileSync(filePath, 'utf8').includes('= undefined;')) {
    throw new SyntaxError('an attribute has the value undefined');
  }
}

/** Each function throws if the file is invalid. */
const VALIDATORS_BY_EXTENSION: Record<string, (filePath: string) => void> = {
  '.entitlements': readXml,
  '.kt': filePath => validateSource('kotlin', filePath),
  '.pbxproj': validatePbxproj,
  '.plist': readXml,
  '.storyboard': readXml,
  '.strings': readStrings,
  '.swift': filePath => validateSource('swift', filePath),
  '.xcprivacy': readXml,
  '.xcscheme': readXml,
  '.xml': readXml,
};

export function checkSyntax(): string[] {
  const errors: string[] = [];
  for (const [extension, validateFile] of Object.entries(
    VALIDATORS_BY_EXTENSION,
  )) {
    const filePaths = DIRECTORIES.flatMap(directory =>
      listFiles(directory, extension),
    );
    for (const filePath of filePaths) {
      try {
        validateFile(filePath);
      } catch (error) {
        errors.push(`${filePath}: ${String(error)}`);
      }
    }
  }
  return errors;
}
