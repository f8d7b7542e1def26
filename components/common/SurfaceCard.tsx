import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '@/constants/layout';
import { PressableScale } from './PressableScale';

export interface SurfaceCardProps extends ViewProps {
  isRaised?: boolean;
  /** Makes the whole card one button, so its children must contain no other control. */
  onPress?: () => void;
}

/** A rounded card without padding. */
export function SurfaceCard({
  isRaised = false,
  onPress,
  className = '',
  style,
  ...viewProps
}: SurfaceCardProps): ReactElement {
  const cardProps = {
    ...viewProps,
    className: `rounded-card border border-border bg-surface ${className}`,
    style: [isRaised ? SHADOWS.raised : SHADOWS.card, style],
  };
  return onPress ? (
    <PressableScale {...cardProps} onPress={() => onPress()} />
  ) : (
    <View {...cardProps} />
  );
}
