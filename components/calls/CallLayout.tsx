import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentRouteValue } from '@/components/navigation/useCurrentRouteValue';
import { getForegroundCall } from '@/services/calls/callState';
import { EndedCallBar, OngoingCallBar } from './call/CallBar';
import { useFirstSignInReadiness } from './readiness/useFirstSignInReadiness';
import { useCallScreenForNewCalls } from './useCallScreenForNewCalls';
import { useCallState } from './useCallState';

interface CallLayoutProps {
  isNavigationReady: boolean;
  children: ReactNode;
}

/** Opens the call screen for each new call, and shows a bar that leads back to it from other screens. */
export function CallLayout({ isNavigationReady, children }: CallLayoutProps): ReactElement {
  const { calls, endedCalls } = useCallState();
  const isCallScreenOpen = useCurrentRouteValue((route) => route?.name === 'Call');
  useFirstSignInReadiness(isNavigationReady && calls.length === 0);
  useCallScreenForNewCalls(isNavigationReady);

  const call = getForegroundCall(calls);
  const [endedCall] = endedCalls;
  const hasBar = !isCallScreenOpen && !!(call ?? endedCall);
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);

  return (
    <View className="flex-1">
      {hasBar && call && <OngoingCallBar call={call} />}
      {hasBar && !call && endedCall && <EndedCallBar call={endedCall} />}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
