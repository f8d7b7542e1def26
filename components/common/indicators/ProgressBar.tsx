import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '@/components/common/theme/useColors';
import type { ColorName } from '@/constants/colors';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers; not shown. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
  className?: string;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  trackColor = 'surfaceMuted',
  className = '',
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = progress > 0 ? Math.round(Math.min(progress, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-pill ${className}`}
      style={{ backgroundColor: colors[trackColor] }}
    >
      <View
        className="h-full rounded-pill"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
