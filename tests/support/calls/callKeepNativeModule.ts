import { DeviceEventEmitter, NativeModules } from 'react-native';

/** Stands in for callkeep's native half only, so import this before react-native-callkeep. */
export const callKeepModule = {
  _startCallActionEventListenerAdded: jest.fn(),
  addListener: jest.fn(),
  answerIncomingCall: jest.fn(),
  clearInitialEvents: jest.fn(),
  displayIncomingCall: jest.fn(),
  endAllCalls: jest.fn(),
  endCall: jest.fn(),
  getAudioRoutes: jest.fn().mockResolvedValue([]),
  removeListeners: jest.fn(),
  reportConnectedOutgoingCallWithUUID: jest.fn(),
  reportConnectingOutgoingCallWithUUID: jest.fn(),
  reportEndCallWithUUID: jest.fn(),
  setAudioRoute: jest.fn().mockResolvedValue(undefined),
  setCurrentCallActive: jest.fn(),
  setMutedCall: jest.fn(),
  setOnHold: jest.fn(),
  setup: jest.fn(),
  startCall: jest.fn(),
  updateDisplay: jest.fn(),
};

NativeModules.RNCallKeep = callKeepModule;

/** `name` is an event name from RNCallKeep.m or RNCallKeepModule.java. */
export function emitCallKeepEvent(name: string, payload?: unknown) {
  DeviceEventEmitter.emit(name, payload);
}

export function resetCallKeep() {
  for (const [name] of callKeepModule.addListener.mock.calls) {
    DeviceEventEmitter.removeAllListeners(name);
  }
  jest.clearAllMocks();
  jest.clearAllTimers();
}
