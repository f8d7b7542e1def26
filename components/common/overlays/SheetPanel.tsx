import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATIONS_MS, SHEET_SPRING } from '@/constants/motion';
import { Scrim } from './Scrim';
import { SheetContent, type SheetContentProps } from './SheetContent';

const MIN_SCRIM_HEIGHT = 24;

// The transition also runs with reduced motion, where it drives opacity instead of translation.
const ENTER_CONFIG = { ...SHEET_SPRING, reduceMotion: ReduceMotion.Never };
const EXIT_CONFIG = { duration: DURATIONS_MS.fade, reduceMotion: ReduceMotion.Never };

interface SheetPanelProps extends SheetContentProps {
  isOpen: boolean;
  onRequestClose: () => void;
  onExited: () => void;
}

/** Animates a sheet and its scrim in and out. */
export function SheetPanel({ onExited, ...contentProps }: SheetPanelProps): ReactElement {
  const { isOpen, onRequestClose } = contentProps;
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  const notifyExited = useEffectEvent(onExited);
  useEffect(() => {
    progress.set(isOpen ? withSpring(1, ENTER_CONFIG) : withTiming(0, EXIT_CONFIG));
    if (isOpen) return undefined;
    const timer = setTimeout(() => notifyExited(), EXIT_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [isOpen, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - progress.get()) * panelHeight.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  return (
    <View
      onAccessibilityEscape={onRequestClose}
      className="flex-1 justify-end"
      style={{ paddingTop: insets.top + MIN_SCRIM_HEIGHT }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Scrim onPress={onRequestClose} />
      </Animated.View>
      <Animated.View
        style={[{ flexShrink: 1 }, panelStyle]}
        onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
      >
        <SheetContent {...contentProps} dragOffset={dragOffset} />
      </Animated.View>
      {/* Absorbs touches during the exit, so that a double tap cannot submit twice. */}
      {!isOpen && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}
