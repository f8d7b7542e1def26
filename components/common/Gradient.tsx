import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { CALL_GRADIENT } from '@/constants/colors';
import { useColors } from './theme/useColors';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const NEAR_VERTICAL = { start: { x: 0.4, y: 0 }, end: { x: 0.6, y: 1 } };

interface GradientProps extends ViewProps {
  variant?: 'primary' | 'header' | 'call';
}

export function Gradient({ variant = 'primary', ...viewProps }: GradientProps): ReactElement {
  const colors = useColors();
  const stopsByVariant = {
    primary: [colors.gradientStart, colors.gradientEnd],
    header: [colors.headerStart, colors.headerEnd],
    call: CALL_GRADIENT,
  } as const;
  const direction = variant === 'call' ? NEAR_VERTICAL : DIAGONAL;
  return <LinearGradient colors={stopsByVariant[variant]} {...direction} {...viewProps} />;
}

cssInterop(Gradient, { className: 'style' });
