import { useLayout } from '../../hooks/useLayout';

const WIDE_MIN_WIDTH = 560;
/** The approximate width of `TwoPane`'s first pane with the gutters around it. */
const FIRST_PANE_WIDTH = 450;
/** A lower window would have less than two rows of tiles below the tallest preview. */
const STICKY_PREVIEW_MIN_HEIGHT = 760;

interface GymLayout {
  /** The mascot and the preview are beside the grid instead of above it. */
  isSplit: boolean;
  isMascotWide: boolean;
  /** The section control and the preview stay on screen while the grid scrolls. */
  isPreviewSticky: boolean;
  columnCount: number;
}

export function useGymLayout(): GymLayout {
  const { width, height, isTwoPane, isLandscape, isLargeText } = useLayout();
  const isSplit = isTwoPane && isLandscape;
  const gridWidth = isSplit ? width - FIRST_PANE_WIDTH : width;
  return {
    isSplit,
    isMascotWide: !isSplit && width >= WIDE_MIN_WIDTH,
    isPreviewSticky:
      !isSplit && !isLargeText && height >= STICKY_PREVIEW_MIN_HEIGHT,
    columnCount: isLargeText
      ? Math.max(2, Math.floor(gridWidth / 170))
      : Math.min(6, Math.max(3, Math.floor(gridWidth / 120))),
  };
}
