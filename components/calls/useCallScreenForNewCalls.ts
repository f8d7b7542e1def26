import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useCallState } from './useCallState';

/** Opens the call screen once for each call. */
export function useCallScreenForNewCalls(isNavigationReady: boolean): void {
  const navigation = useNavigation();
  const { calls, endedCalls } = useCallState();
  const shownCallIdsRef = useRef<string[]>([]);

  useEffect(() => {
    if (!isNavigationReady) return;
    const callIds = [...calls, ...endedCalls].map((call) => call.id);
    const hasNewCall = callIds.some((id) => !shownCallIdsRef.current.includes(id));
    shownCallIdsRef.current = callIds;
    if (!hasNewCall) return;
    Keyboard.dismiss();
    navigation.navigate('Call');
  }, [calls, endedCalls, isNavigationReady, navigation]);
}
