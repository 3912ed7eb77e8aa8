import { XMLParser } from 'fast-xml-parser';

import {
  ARTWORK_TAGS,
  type ArtworkNode,
} from '../../src/components/artwork/artworkNode';

interface ArtworkData {
  /** Every distinct `d` attribute. The tiers of a medal share most of theirs. */
  paths: string[];
  /** Each root ArtworkNode as JSON text, so that importing the data parses nothing. */
  trees: Record<string, string>;
}

const ATTRIBUTES_KEY = ':@';

/** An element in fast-xml-parser's ordered output, with its children under its tag name. */
interface XmlElement {
  [tagName: string]: unknown;
  [ATTRIBUTES_KEY]?: Record<string, string>;
}

/**
 * Attributes that react-native-svg implements on iOS, on Android and in a browser.
 *
 * `clip-rule` is excluded: phones ignore it inside a clipPath and default to
 * even-odd, while browsers default to nonzero. To cut a hole under both rules,
 * wind it opposite to its outline.
 */
const SUPPORTED_ATTRIBUTES = new Set(
  [
    'id viewBox preserveAspectRatio transform opacity clip-path',
    'd x y width height cx cy r rx ry',
    'fill fill-rule',
    'stroke stroke-width stroke-linecap stroke-linejoin stroke-dasharray',
    'x1 y1 x2 y2 gradientUnits offset stop-color stop-opacity',
  ].flatMap(names => names.split(' ')),
);

const xmlParser = new XMLParser({
  preserveOrder: true,
  ignoreDeclaration: true,
  ignoreAttributes: ['xmlns'],
  attributeNamePrefix: '',
});

/** Returns the index of `value` in `table`, appending it if it is absent. */
function internString(table: string[], value: string): number {
  const index = table.indexOf(value);
  return index === -1 ? table.push(value) - 1 : index;
}

function convertToCamelCase(attributeName: string): string {
  return attributeName.replace(/-(.)/g, (_, letter: string) =>
    letter.toUpperCase(),
  );
}

/** Converts one SVG document, and appends its new path data to `paths`. */
function compileSvg(name: string, svg: string, paths: string[]): ArtworkNode {
  const ids: string[] = [];

  function compileValue(attributeName: string, value: string): string | number {
    if (!SUPPORTED_ATTRIBUTES.has(attributeName)) {
      throw new Error(`${name}.svg: unsupported attribute ${attributeName}`);
    }
    if (attributeName === 'd') {
      return internString(paths, value);
    }
    if (attributeName === 'id') {
      return internString(ids, value);
    }
    const referencedId = /^url\(#(.+)\)$/.exec(value)?.[1];
    if (referencedId === undefined) {
      return Number.isNaN(Number(value)) ? value : Number(value);
    }
    if (!ids.includes(referencedId)) {
      throw new Error(`${name}.svg: ${value} must follow its definition`);
    }
    return `url(#${ids.indexOf(referencedId)})`;
  }

  function compileElement(element: XmlElement): ArtworkNode {
    const { [ATTRIBUTES_KEY]: attributes = {}, ...childrenByTag } = element;
    const [tagName] = Object.keys(childrenByTag);
    const tag = ARTWORK_TAGS.find(supportedTag => supportedTag === tagName);
    if (tag === undefined) {
      throw new Error(`${name}.svg: unsupported element ${tagName}`);
    }
    const props = Object.fromEntries(
      Object.entries(attributes).map(([attributeName, value]) => [
        convertToCamelCase(attributeName),
        compileValue(attributeName, value),
      ]),
    );
    const children = childrenByTag[tag] as XmlElement[];
    return [tag, props, ...children.map(compileElement)];
  }

  const [root] = xmlParser.parse(svg) as XmlElement[];
  if (root === undefined) {
    throw new Error(`${name}.svg: no root element`);
  }
  return compileElement(root);
}

/** Throws if a document uses an SVG feature outside the supported subset. */
export function compileArtwork(svgByName: Record<string, string>): ArtworkData {
  const paths: string[] = [];
  const trees = Object.fromEntries(
    Object.entries(svgByName).map(([name, svg]) => [
      name,
      JSON.stringify(compileSvg(name, svg, paths)),
    ]),
  );
  return { paths, trees };
}
