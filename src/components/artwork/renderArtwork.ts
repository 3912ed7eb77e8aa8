import { createElement, type ElementType, type ReactElement } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Svg,
} from 'react-native-svg';

// Written by `npm run generate:artwork`.
import artworkData from './artworkData.json';
import type { ArtworkNode, ArtworkNodeProps, ArtworkTag } from './artworkNode';

/** The name of a file in assets/artwork, without its extension. */
export type ArtworkName = keyof typeof artworkData.trees;

const COMPONENT_BY_TAG: Record<ArtworkTag, ElementType> = {
  svg: Svg,
  defs: Defs,
  g: G,
  path: Path,
  rect: Rect,
  circle: Circle,
  ellipse: Ellipse,
  clipPath: ClipPath,
  linearGradient: LinearGradient,
  radialGradient: RadialGradient,
  stop: Stop,
};

const REFERENCE_PROP_NAMES = ['fill', 'stroke', 'clipPath'];

const treeCache = new Map<ArtworkName, ArtworkNode>();

function getTree(name: ArtworkName): ArtworkNode {
  let tree = treeCache.get(name);
  if (tree === undefined) {
    tree = JSON.parse(artworkData.trees[name]) as ArtworkNode;
    treeCache.set(name, tree);
  }
  return tree;
}

function resolveProps(
  props: ArtworkNodeProps,
  idPrefix: string,
): ArtworkNodeProps {
  const resolvedProps = { ...props };
  if (typeof props.d === 'number') {
    resolvedProps.d = artworkData.paths[props.d];
  }
  if (props.id !== undefined) {
    resolvedProps.id = `${idPrefix}${props.id}`;
  }
  for (const propName of REFERENCE_PROP_NAMES) {
    const value = props[propName];
    if (typeof value === 'string') {
      resolvedProps[propName] = value.replace('url(#', `url(#${idPrefix}`);
    }
  }
  return resolvedProps;
}

function renderNode(
  [tag, props, ...children]: ArtworkNode,
  idPrefix: string,
): ReactElement {
  return createElement(
    COMPONENT_BY_TAG[tag],
    resolveProps(props, idPrefix),
    ...children.map(child => renderNode(child, idPrefix)),
  );
}

/**
 * Returns an Svg element that fills its parent. `idPrefix` must be unique per
 * instance: a browser resolves an id to its first definition in the document,
 * which paints nothing if it is inside a hidden screen.
 */
export function renderArtwork(
  name: ArtworkName,
  idPrefix: string,
  color?: string,
): ReactElement {
  const [tag, props, ...children] = getTree(name);
  const rootProps = { ...props, width: '100%', height: '100%', color };
  return renderNode([tag, rootProps, ...children], idPrefix);
}
