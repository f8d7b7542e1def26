export const BOARD_PADDING = 12;
export const COLUMN_GAP = 12;
export const COLUMN_PADDING = 8;
export const COLUMN_HEADER_HEIGHT = 46;

const MAX_COLUMN_WIDTH = 280;
/** Keeps the edge of the next column visible in a narrow window. */
const MIN_WIDTH_BESIDE_COLUMN = 60;
const EDGE_ZONE_WIDTH = 44;
const MAX_EDGE_SCROLL_POINTS_PER_MS = 0.7;

export interface ColumnLayout {
  viewportWidth: number;
  columnCount: number;
  columnWidth: number;
  /** The distance between the left edges of adjacent columns. */
  stride: number;
}

export function getColumnLayout(viewportWidth: number, columnCount: number): ColumnLayout {
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, viewportWidth - MIN_WIDTH_BESIDE_COLUMN);
  return { viewportWidth, columnCount, columnWidth, stride: columnWidth + COLUMN_GAP };
}

/** Returns the index of the column nearest to `contentX`, a position in the scrolled content. */
export function getColumnIndex({ stride, columnCount }: ColumnLayout, contentX: number): number {
  'worklet';
  const index = Math.floor((contentX - BOARD_PADDING + COLUMN_GAP / 2) / stride);
  return Math.max(0, Math.min(index, columnCount - 1));
}

export interface DragPointer {
  /** Relative to the viewport. */
  x: number;
  translationX: number;
}

/** Returns the scroll offset after `elapsedMs`. Speed increases toward the viewport's edge. */
export function getEdgeScrollOffset(
  { viewportWidth, stride, columnCount }: ColumnLayout,
  offset: number,
  pointer: DragPointer,
  elapsedMs: number,
): number {
  'worklet';
  // Only the edge that the pointer has moved toward scrolls, so lifting a card at an edge does not.
  const direction = Math.sign(pointer.translationX);
  const edgeDistance = direction > 0 ? viewportWidth - pointer.x : pointer.x;
  const speedRatio = Math.max(0, Math.min(1 - edgeDistance / EDGE_ZONE_WIDTH, 1));
  const distance = direction * speedRatio * MAX_EDGE_SCROLL_POINTS_PER_MS * elapsedMs;
  return Math.max(0, Math.min(offset + distance, (columnCount - 1) * stride));
}
