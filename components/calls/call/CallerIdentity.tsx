import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { CallerAvatar } from '@/components/calls/history/CallerAvatar';
import { useIsShortWindow } from '@/components/common/layout/useIsShortWindow';
import { AppText } from '@/components/common/AppText';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { PhoneCall } from '@/services/calls/callState';

const MAX_LARGE_NAME_LENGTH = 28;

const PULSE_STYLE = {
  animationName: {
    from: { opacity: 1, transform: [{ scale: 0.88 }] },
    to: { opacity: 0.6, transform: [{ scale: 1 }] },
  },
  animationDuration: 900,
  animationDirection: 'alternate' as const,
  animationIterationCount: 'infinite' as const,
};

interface CallerIdentityProps {
  call: PhoneCall;
  hasAvatar?: boolean;
  /** The lines below the name. */
  children: ReactNode;
}

export function CallerIdentity({
  call,
  hasAvatar = true,
  children,
}: CallerIdentityProps): ReactElement {
  const isShort = useIsShortWindow();
  const isMotionReduced = useReducedMotion();
  const { displayName, number } = call.party;
  const largeVariant = isShort ? 'titleLarge' : 'display';
  const hasPulse = call.phase === 'ringing' && !isShort;

  return (
    <View className="items-center gap-1">
      {hasAvatar && (
        <View className={hasPulse ? 'mb-1 p-7' : 'p-2'}>
          {hasPulse && (
            <Animated.View style={[StyleSheet.absoluteFill, !isMotionReduced && PULSE_STYLE]}>
              <View className="absolute inset-0 rounded-pill bg-on-primary-subtle opacity-60" />
              <View className="absolute inset-3.5 rounded-pill bg-on-primary-subtle" />
            </Animated.View>
          )}
          <CallerAvatar
            name={displayName}
            isWithheld={!number && !call.isTest}
            size={isShort ? 56 : 92}
            tone="selected"
          />
        </View>
      )}
      <AppText
        role="heading"
        variant={displayName.length > MAX_LARGE_NAME_LENGTH ? 'title' : largeVariant}
        color="onPrimary"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="text-center"
      >
        {displayName}
      </AppText>
      {children}
    </View>
  );
}
