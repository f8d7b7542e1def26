import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/constants/layout';
import type { ButtonColors } from './buttonColors';
import { Gradient } from './Gradient';
import { useColors } from './theme/useColors';

interface PillBackgroundProps {
  buttonColors: ButtonColors;
  /** Distance from the top and bottom of the control, whose touch target is taller than the pill. */
  verticalInset?: number;
  hasShadow?: boolean;
}

/** Draws the pill shape behind the content of a button or chip. */
export function PillBackground({
  buttonColors: { background, border, hasGradient },
  verticalInset = 0,
  hasShadow = false,
}: PillBackgroundProps): ReactElement | null {
  const colors = useColors();
  const className = 'absolute inset-x-0 rounded-pill';
  const bounds = { top: verticalInset, bottom: verticalInset };

  if (!background) return null;
  if (hasGradient) {
    return (
      <View className={className} style={[bounds, hasShadow && SHADOWS.button]}>
        <Gradient className="flex-1 overflow-hidden rounded-pill" />
      </View>
    );
  }
  return (
    <View
      className={className}
      style={[
        bounds,
        { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    />
  );
}
