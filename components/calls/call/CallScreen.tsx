import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useCallState } from '@/components/calls/useCallState';
import { Gradient } from '@/components/common/Gradient';
import { FocusedStatusBar } from '@/components/common/layout/FocusedStatusBar';
import type { ScreenProps } from '@/components/navigation/routes';
import { getForegroundCall } from '@/services/calls/callState';
import { ActiveCallView } from './ActiveCallView';
import { EndedCallView } from './EndedCallView';
import { IncomingCallView } from './IncomingCallView';

export function CallScreen({ navigation }: ScreenProps<'Call'>): ReactElement {
  const { calls, endedCalls } = useCallState();
  const isFocused = useIsFocused();
  const call = getForegroundCall(calls);
  const otherCall = calls.find(({ id }) => id !== call?.id) ?? null;
  const endedCall = endedCalls.at(-1);
  const isFinished = !call && !endedCall;

  useEffect(() => {
    // `isFocused` lags by a render when this screen has just been replaced.
    if (isFinished && isFocused && navigation.isFocused()) navigation.goBack();
  }, [isFinished, isFocused, navigation]);

  return (
    <Gradient variant="call" className="flex-1">
      <FocusedStatusBar isOnGradient />
      {call?.phase === 'ringing' && (
        <IncomingCallView key={call.id} call={call} otherCall={otherCall} />
      )}
      {call && call.phase !== 'ringing' && (
        <ActiveCallView key={call.id} call={call} heldCall={otherCall} />
      )}
      {!call && endedCall && <EndedCallView key={endedCall.id} call={endedCall} />}
    </Gradient>
  );
}
