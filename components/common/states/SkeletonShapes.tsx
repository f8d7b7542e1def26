import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import ContentLoader from 'react-content-loader/native';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '@/components/common/theme/useColors';
import { useIsDark } from '@/components/common/theme/useIsDark';
import { DURATIONS_MS } from '@/constants/motion';

export interface SkeletonSize {
  width?: number | `${number}%`;
  height: number;
}

/** Fills `children`, which are react-native-svg shapes, with one animated gradient. */
export function SkeletonShapes({
  width = '100%',
  height,
  children,
}: SkeletonSize & { children: ReactNode }): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  const isMotionReduced = useReducedMotion();
  const [isDrawn, setIsDrawn] = useState(false);

  // Most queries finish within the delay. Shapes would only flash, and postpone the content.
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DURATIONS_MS.skeletonDelay);
    return () => clearTimeout(timer);
  }, []);

  if (!isDrawn) return <View style={{ width, height }} />;
  return (
    <ContentLoader
      width={width}
      height={height}
      animate={!isMotionReduced}
      speed={DURATIONS_MS.skeleton / 1000}
      backgroundColor={colors.surfaceMuted}
      foregroundColor={isDark ? colors.border : colors.background}
    >
      {children}
    </ContentLoader>
  );
}
