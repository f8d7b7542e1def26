import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '@/constants/colors';
import { useColors } from './theme/useColors';

/** The board icon is the bar chart glyph, flipped vertically. */
const BOARD_GLYPHS = { board: 'stats-chart', 'board-outline': 'stats-chart-outline' } as const;
const FLIPPED_STYLE = { transform: [{ scaleY: -1 }] };

export type IconName = keyof typeof Ionicons.glyphMap | keyof typeof BOARD_GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative glyph, hidden from screen readers. The enclosing control carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'textSecondary',
}: IconProps): ReactElement {
  const colors = useColors();
  const isBoard = name === 'board' || name === 'board-outline';
  return (
    <Ionicons
      aria-hidden
      name={isBoard ? BOARD_GLYPHS[name] : name}
      size={size}
      color={colors[color]}
      style={isBoard ? FLIPPED_STYLE : undefined}
    />
  );
});
