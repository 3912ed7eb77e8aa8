import { useFontScale } from '../../hooks/useFontScale';
import { useLayout } from '../../hooks/useLayout';

/** Approximate: the list pane of two is about as wide as a phone. */
const LIST_PANE_WIDTH = 390;
// Both limits apply to the list's width divided by the font scale.
const MARK_LABEL_MIN_WIDTH = 375;
const UNSTACKED_MIN_WIDTH = 250;

interface CatalogRowLayout {
  /** The texts are below the thumbnail instead of beside it. */
  isStacked: boolean;
  isMarkLabelHidden: boolean;
}

export function useCatalogRowLayout(): CatalogRowLayout {
  const { width, isTwoPane } = useLayout();
  const fontScale = useFontScale();
  const scaledWidth = (isTwoPane ? LIST_PANE_WIDTH : width) / fontScale;
  const isStacked = scaledWidth < UNSTACKED_MIN_WIDTH;
  return {
    isStacked,
    isMarkLabelHidden: !isStacked && scaledWidth < MARK_LABEL_MIN_WIDTH,
  };
}
