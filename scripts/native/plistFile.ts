import { readFileSync } from 'node:fs';
import { build, parse, parseOpenStep, type PlistValue } from 'plist';
import { writeFile } from './projectFiles';

type PlistDictionary = Record<string, PlistValue>;

export function readPlist(filePath: string): PlistDictionary {
  return parse(readFileSync(filePath, 'utf8')) as PlistDictionary;
}

export function writePlist(filePath: string, plist: PlistDictionary): void {
  writeFile(filePath, `${build(plist, { indent: '\t', offset: -1 })}\n`);
}

/** A .strings file is an OpenStep dictionary without its braces. */
export function readStrings(filePath: string): PlistDictionary {
  return parseOpenStep(
    `{${readFileSync(filePath, 'utf8')}}`,
  ) as PlistDictionary;
}
