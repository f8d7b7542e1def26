import type {
  CallDevices,
  Microphone,
  MicrophonePermission,
  NativeCallEvent,
  NativeCallUi,
} from '@/services/calls/callDevices';
import type { PhoneCall } from '@/services/calls/callState';
import type {
  SignallingClient,
  SignallingEvent,
  SignallingSession,
  SignallingTarget,
} from '@/services/calls/signalling/signallingClient';

class FakeCallUi implements NativeCallUi {
  /** The calls on the native screen. */
  readonly callIds = new Set<string>();
  emit: (event: NativeCallEvent) => void = () => {};

  start(listener: (event: NativeCallEvent) => void) {
    this.emit = (event) => {
      if (event.type === 'pushDisplayed') this.callIds.add(event.callId);
      listener(event);
    };
  }

  showIncomingCall = jest.fn((call: PhoneCall) => this.callIds.add(call.id));
  startOutgoingCall = jest.fn((call: PhoneCall) => this.callIds.add(call.id));
  endCall = jest.fn((callId: string) => this.callIds.delete(callId));
  answerCall = jest.fn();
  updateCall = jest.fn();
  setMuted = jest.fn();
  setHeld = jest.fn();
  setAudioRoute = jest.fn();
  setRingbackPlaying = jest.fn();
  enableBackgroundAudio = jest.fn();
}

class FakeMicrophone implements Microphone {
  permission: MicrophonePermission = 'granted';
  openCount = 0;

  getPermission = async () => this.permission;
  requestPermission = async () => this.permission;

  async open() {
    this.openCount += 1;
    return { stream: {} as MediaStream, close: () => void (this.openCount -= 1) };
  }
}

class FakeSignallingSession implements SignallingSession {
  readonly inviteTokens: string[] = [];
  isMuted = false;
  isHeld = false;
  isClosed = false;
  sendDigits = jest.fn();
  reconnect = jest.fn(() => this.emit({ type: 'interrupted' }));

  constructor(
    readonly target: SignallingTarget,
    private readonly listener: (event: SignallingEvent) => void,
    private readonly isReachable: boolean,
  ) {}

  emit(event: SignallingEvent) {
    if (!this.isClosed) this.listener(event);
  }

  connect(token: string) {
    if (!this.isReachable) return;
    this.inviteTokens.push(token);
    this.emit({ type: 'inviteSent' });
  }

  setMuted(isMuted: boolean) {
    this.isMuted = isMuted;
  }

  setHeld(isHeld: boolean) {
    this.isHeld = isHeld;
  }

  close() {
    this.isClosed = true;
  }
}

class FakeSignallingClient implements SignallingClient {
  readonly sessions: FakeSignallingSession[] = [];
  isReachable = true;

  get lastSession() {
    return this.sessions.at(-1)!;
  }

  get inviteTokens() {
    return this.sessions.flatMap((session) => session.inviteTokens);
  }

  prepare(target: SignallingTarget, listener: (event: SignallingEvent) => void) {
    this.sessions.push(new FakeSignallingSession(target, listener, this.isReachable));
    return this.lastSession;
  }
}

export function createFakeCallDevices() {
  return {
    ui: new FakeCallUi(),
    signalling: new FakeSignallingClient(),
    microphone: new FakeMicrophone(),
    readiness: {
      isCallingAccountAvailable: jest.fn().mockResolvedValue(true),
      getFullScreenPermission: jest.fn().mockResolvedValue('granted'),
      openFullScreenSettings: jest.fn().mockResolvedValue(undefined),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
    },
  } satisfies CallDevices;
}
