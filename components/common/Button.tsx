import type { ReactElement } from 'react';
import type { Tone } from '@/constants/tones';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillBackground } from './PillBackground';
import { PressableScale } from './PressableScale';
import { getButtonColors, type ButtonVariant } from './buttonColors';
import { Spinner } from './indicators/Spinner';
import { useIsNarrowWindow } from './layout/useIsNarrowWindow';

const TEXT_BUTTON_PADDING = 4;
const NARROW_WINDOW_PADDING = 9;

const SIZES = {
  large: { minHeight: 54, padding: 18, textVariant: 'headline', iconSize: 20, verticalInset: 0 },
  medium: { minHeight: 46, padding: 14, textVariant: 'label', iconSize: 18, verticalInset: 0 },
  compact: { minHeight: 44, padding: 13, textVariant: 'subhead', iconSize: 16, verticalInset: 4 },
} as const;

/** The button of a component that accepts an `action`. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  tone?: Tone;
  size?: keyof typeof SIZES;
  /** Overrides `label` for screen readers. */
  'aria-label'?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  icon,
  isLoading = false,
  isDisabled = false,
  variant = 'solid',
  tone = variant === 'outlined' ? 'neutral' : 'accent',
  size = 'large',
  'aria-label': accessibleLabel = label,
  className = '',
  testID,
}: ButtonProps): ReactElement {
  const { minHeight, padding, textVariant, iconSize, verticalInset } = SIZES[size];
  const buttonColors = getButtonColors(variant, tone, isDisabled);
  const { foreground } = buttonColors;
  const pillPadding = useIsNarrowWindow() ? NARROW_WINDOW_PADDING : padding;
  return (
    <PressableScale
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      testID={testID}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`min-w-11 flex-row items-center justify-center gap-1.5 py-2 ${className}`}
      style={{
        minHeight,
        paddingHorizontal: variant === 'text' ? TEXT_BUTTON_PADDING : pillPadding,
      }}
    >
      <PillBackground
        buttonColors={buttonColors}
        verticalInset={verticalInset}
        hasShadow={size !== 'compact'}
      />
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={foreground} />}
      <AppText
        variant={textVariant}
        weight="semibold"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        color={foreground}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </PressableScale>
  );
}
