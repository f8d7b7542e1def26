import { createContext } from 'react';

export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export interface RowLayout {
  position: RowPosition;
  /** 'card' rows form one rounded card. 'plain' rows have no background or horizontal padding. */
  variant: 'card' | 'plain';
}

/** Provided per row by RowGroup and SectionedList, so that row components forward no prop. */
export const RowPositionContext = createContext<RowPosition>('only');
export const RowVariantContext = createContext<RowLayout['variant']>('card');

export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}
