import type { Media } from '@/domain/collections/media';

export const TILE_GAP = 4;

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 16 / 9;

export function getTileWidth(rowWidth: number, columnCount: number): number {
  return Math.floor((rowWidth - TILE_GAP * (columnCount - 1)) / columnCount);
}

/** One tile keeps its shape. Several are squares in rows of two, then of three, so every row is full. */
export function getMessageTileSize(
  tiles: Pick<Media, 'width' | 'height'>[],
  index: number,
  gridWidth: number,
): { width: number; height: number } {
  if (tiles.length === 1) {
    const { width, height } = tiles[0] ?? {};
    const naturalRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;
    const ratio = Math.min(Math.max(naturalRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
    const tileWidth = Math.floor(gridWidth * Math.min(ratio, 1));
    return { width: tileWidth, height: Math.floor(tileWidth / ratio) };
  }
  const twoColumnRowCount = (3 - (tiles.length % 3)) % 3;
  const tileWidth = getTileWidth(gridWidth, index < 2 * twoColumnRowCount ? 2 : 3);
  return { width: tileWidth, height: tileWidth };
}
