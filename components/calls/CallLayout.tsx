import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  use,
  useCallback,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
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
  const isCallScreenOpen = useIsCallScreenOpen();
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

/** This component is outside the navigator, where `useNavigationState` is not available. */
function useIsCallScreenOpen(): boolean {
  const container = use(NavigationContainerRefContext);
  const subscribe = useCallback(
    (notify: () => void) => container?.addListener('state', notify) ?? (() => {}),
    [container],
  );
  return useSyncExternalStore(
    subscribe,
    () => !!container?.isReady() && container.getCurrentRoute()?.name === 'Call',
  );
}
