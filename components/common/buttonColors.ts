import type { ColorName } from '@/constants/colors';
import { TONES, type Tone } from '@/constants/tones';

export type ButtonVariant = 'solid' | 'subtle' | 'outlined' | 'text';

export interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
  hasGradient?: boolean;
}

const SOLID_COLORS: Partial<Record<Tone, ButtonColors>> = {
  accent: { foreground: 'onPrimary', background: 'gradientEnd', hasGradient: true },
  success: { foreground: 'onPrimary', background: 'successSolid' },
  danger: { foreground: 'onPrimary', background: 'dangerSolid' },
  header: TONES.selected,
  selected: TONES.selected,
};

export function getButtonColors(
  variant: ButtonVariant,
  tone: Tone,
  isDisabled: boolean,
): ButtonColors {
  if (isDisabled) return getDisabledColors(variant, tone);
  const { foreground, background } = TONES[tone];
  switch (variant) {
    case 'solid':
      return SOLID_COLORS[tone] ?? { foreground: 'surface', background: foreground };
    case 'subtle':
      return { foreground, background };
    case 'outlined':
      return {
        foreground: tone === 'neutral' ? 'textPrimary' : foreground,
        background: 'surface',
        border: 'borderStrong',
      };
    case 'text':
      return { foreground };
  }
}

function getDisabledColors(variant: ButtonVariant, tone: Tone): ButtonColors {
  if (tone === 'header') return { foreground: 'onPrimaryMuted', background: 'headerControl' };
  return variant === 'text' ? { foreground: 'borderStrong' } : TONES.neutral;
}
