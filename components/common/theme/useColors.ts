import { DARK_COLORS, LIGHT_COLORS, type Palette } from '@/constants/colors';
import { useIsDark } from './useIsDark';

export function useColors(): Palette {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}
