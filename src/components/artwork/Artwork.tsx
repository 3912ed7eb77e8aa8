import { memo, type ReactElement, useDeferredValue, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ArtworkName, renderArtwork } from './renderArtwork';

interface ArtworkProps {
  name: ArtworkName;
  width: number;
  /** Defaults to `width`. */
  height?: number;
  /** The value of `currentColor`. */
  color?: string;
  /**
   * Reserves the space at once and draws in a time-sliced background render,
   * so that mounting a grid of detailed artwork does not block input.
   */
  isDeferred?: boolean;
}

function ArtworkView({
  name,
  width,
  height = width,
  color,
  isDeferred = false,
}: ArtworkProps): ReactElement {
  const idPrefix = useId();
  const isDrawn = useDeferredValue(true, isDeferred ? false : undefined);

  return (
    <View aria-hidden style={[styles.container, { width, height }]}>
      {isDrawn && renderArtwork(name, idPrefix, color)}
    </View>
  );
}

/** An SVG file from assets/artwork, hidden from screen readers. */
export const Artwork = memo(ArtworkView);

const styles = StyleSheet.create({
  // Phones would otherwise hit-test every shape on each touch.
  container: { pointerEvents: 'none' },
});
