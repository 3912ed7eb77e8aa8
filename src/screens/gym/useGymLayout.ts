import type { MascotCardLayout } from '../../components/gym/MascotCard';
import { useLayout } from '../../hooks/useLayout';
import type { GymSection } from './gymSections';

const WIDE_MASCOT_MIN_WIDTH = 560;
/** The approximate width of `TwoPane`'s first pane with the gutters around it. */
const FIRST_PANE_WIDTH = 450;
/** A lower window would have little room for tiles below the tallest preview. */
const STICKY_PREVIEW_MIN_HEIGHT = 760;
const MIN_COLUMN_WIDTHS = { phone: 125, tablet: 140, largeText: 170 };
/** A family's bronze, silver and gold medals share a row. */
const MEDALS_PER_FAMILY = 3;

interface GymLayout {
  /** The mascot and the preview are beside the grid instead of above it. */
  isSplit: boolean;
  mascotLayout: MascotCardLayout;
  /** The section control and the preview stay on screen while the grid scrolls. */
  isPreviewSticky: boolean;
  columnCount: number;
}

export function useGymLayout(section: GymSection): GymLayout {
  const { width, height, isTwoPane, isLandscape, isLargeText } = useLayout();

  function countColumns(gridWidth: number): number {
    if (isLargeText) {
      return Math.max(2, Math.floor(gridWidth / MIN_COLUMN_WIDTHS.largeText));
    }
    const minColumnWidth = MIN_COLUMN_WIDTHS[isTwoPane ? 'tablet' : 'phone'];
    const columnCount = Math.max(3, Math.floor(gridWidth / minColumnWidth));
    return section === 'medal'
      ? Math.round(columnCount / MEDALS_PER_FAMILY) * MEDALS_PER_FAMILY
      : columnCount;
  }

  if (isTwoPane && isLandscape) {
    return {
      isSplit: true,
      mascotLayout: section === 'medal' ? 'tall' : 'regular',
      isPreviewSticky: false,
      columnCount: countColumns(width - FIRST_PANE_WIDTH),
    };
  }
  return {
    isSplit: false,
    mascotLayout: width >= WIDE_MASCOT_MIN_WIDTH ? 'wide' : 'regular',
    isPreviewSticky: !isLargeText && height >= STICKY_PREVIEW_MIN_HEIGHT,
    columnCount: countColumns(width),
  };
}
