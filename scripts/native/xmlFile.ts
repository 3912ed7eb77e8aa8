import { readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

/** Maps attribute names to strings and child tag names to arrays, without namespace prefixes. */
interface XmlElement {
  [name: string]: string | XmlElement[] | undefined;
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Throws if the file is not well-formed. */
export function readXml(filePath: string): XmlElement {
  return parser.parse(readFileSync(filePath, 'utf8'), true) as XmlElement;
}

/** `tagPath` is a chain of child tag names, such as `manifest/application`. */
export function findElements(
  parent: XmlElement,
  tagPath: string,
): XmlElement[] {
  let elements = [parent];
  for (const tagName of tagPath.split('/')) {
    elements = elements.flatMap(element => {
      const children = element[tagName];
      return Array.isArray(children) ? children : [];
    });
  }
  return elements;
}

export function listAttributeValues(
  parent: XmlElement,
  tagPath: string,
  attributeName: string,
): string[] {
  return findElements(parent, tagPath)
    .map(element => element[attributeName])
    .filter(value => typeof value === 'string');
}
