import RNCallKeep, { type EventsPayload, type NativeEvents } from 'react-native-callkeep';
import type { NativeCallEvent } from '@/services/calls/callDevices';

/** Replayed events carry these native names instead of the names that listeners use. */
const NATIVE_EVENT_NAMES = {
  answerCall: 'RNCallKeepPerformAnswerCallAction',
  createIncomingConnectionFailed: 'RNCallKeepOnIncomingConnectionFailed',
  didActivateAudioSession: 'RNCallKeepDidActivateAudioSession',
  didChangeAudioRoute: 'RNCallKeepDidChangeAudioRoute',
  didDeactivateAudioSession: 'RNCallKeepDidDeactivateAudioSession',
  didDisplayIncomingCall: 'RNCallKeepDidDisplayIncomingCall',
  didPerformDTMFAction: 'RNCallKeepDidPerformDTMFAction',
  didPerformSetMutedCallAction: 'RNCallKeepDidPerformSetMutedCallAction',
  didReceiveStartCallAction: 'RNCallKeepDidReceiveStartCallAction',
  didResetProvider: 'RNCallKeepProviderReset',
  didToggleHoldCallAction: 'RNCallKeepDidToggleHoldAction',
  endCall: 'RNCallKeepPerformEndCallAction',
  showIncomingCallUi: 'RNCallKeepShowIncomingCallUi',
  silenceIncomingCall: 'RNCallKeepOnSilenceIncomingCall',
} satisfies Partial<NativeEvents>;

type EventName = keyof typeof NATIVE_EVENT_NAMES;

export type CallKeepHandlers = { [Name in EventName]?: (payload: EventsPayload[Name]) => void };

/** Subscribes `handlers`, and gives them the events that callkeep buffered before this call. */
export function listenToCallKeep(handlers: CallKeepHandlers): void {
  const names = Object.keys(handlers) as EventName[];

  function dispatchEvent<Name extends EventName>(name: Name, payload: unknown): void {
    handlers[name]?.(payload as EventsPayload[Name]);
  }

  // On iOS the first listener of any event triggers the replay, so this one comes first.
  RNCallKeep.addEventListener('didLoadWithEvents', (events) => {
    for (const event of events) {
      const name = names.find((candidate) => NATIVE_EVENT_NAMES[candidate] === event.name);
      if (name) dispatchEvent(name, event.data);
    }
    RNCallKeep.clearInitialEvents();
  });
  for (const name of names) {
    RNCallKeep.addEventListener(name, (payload) => dispatchEvent(name, payload));
  }
}

/** The handlers of the events that mean the same on both platforms. */
export function createSharedHandlers(listener: (event: NativeCallEvent) => void): CallKeepHandlers {
  return {
    didPerformSetMutedCallAction: ({ callUUID, muted }) =>
      listener({ type: 'muteChanged', callId: callUUID, isMuted: muted }),
    didToggleHoldCallAction: ({ callUUID, hold }) =>
      listener({ type: 'holdChanged', callId: callUUID, isHeld: hold }),
    didPerformDTMFAction: ({ callUUID, digits }) =>
      listener({ type: 'digitsPressed', callId: callUUID, digits }),
  };
}
