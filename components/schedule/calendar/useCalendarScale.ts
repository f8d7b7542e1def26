import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/typography';

const HOUR_HEIGHT = 72;
const GUTTER_WIDTH = 60;

export interface CalendarScale {
  pointsPerMinute: number;
  /** The width of the column of hour labels. */
  gutterWidth: number;
}

/** The grid grows with the text size, so that a block always has room for its lines. */
export function useCalendarScale(): CalendarScale {
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  return { pointsPerMinute: (HOUR_HEIGHT * scale) / 60, gutterWidth: GUTTER_WIDTH * scale };
}
