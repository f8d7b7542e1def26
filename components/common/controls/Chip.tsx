import type { ReactElement } from 'react';
import { formatLabelWithCount } from '@/components/common/accessibleLabels';
import { AppText } from '@/components/common/AppText';
import { getButtonColors, type ButtonColors } from '@/components/common/buttonColors';
import { Icon, type IconName } from '@/components/common/Icon';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { PillBackground } from '@/components/common/PillBackground';
import type { ColorName } from '@/constants/colors';
import { TONES } from '@/constants/tones';
import { SelectionPressable } from './SelectionPressable';

const SELECTED_COLORS = getButtonColors('solid', 'accent', false);
const UNSELECTED_COLORS = {
  filled: TONES.neutral,
  outlined: { foreground: 'textPrimary', background: 'surface', border: 'border' },
} satisfies Record<string, ButtonColors>;

export interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  count?: number;
  countColor?: ColorName;
  /** 'filled' suits a surface, and 'outlined' the screen background. */
  variant?: keyof typeof UNSELECTED_COLORS;
  role?: 'radio' | 'checkbox';
  /** Shares the free width of its line, and so needs less padding of its own. */
  isStretched?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  count = 0,
  countColor = 'accent',
  variant = 'filled',
  role = 'checkbox',
  isStretched = false,
}: ChipProps): ReactElement {
  const buttonColors = isSelected ? SELECTED_COLORS : UNSELECTED_COLORS[variant];
  const { foreground } = buttonColors;
  const textVariant = useIsNarrowWindow() ? 'footnote' : 'subhead';
  return (
    <SelectionPressable
      role={role}
      aria-label={formatLabelWithCount(label, count)}
      isSelected={isSelected}
      onPress={onPress}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-1.5 py-2 ${isStretched ? 'min-w-11 grow px-1.5' : 'min-w-14 px-3'}`}
    >
      <PillBackground buttonColors={buttonColors} verticalInset={4} />
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText
        variant={textVariant}
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </AppText>
      {count > 0 && (
        <AppText
          variant={textVariant}
          weight="semibold"
          color={isSelected ? foreground : countColor}
        >
          {count}
        </AppText>
      )}
    </SelectionPressable>
  );
}
