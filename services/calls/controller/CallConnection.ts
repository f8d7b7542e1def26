import type { CallDevices, MicrophoneCapture } from '@/services/calls/callDevices';
import type {
  SignallingEvent,
  SignallingSession,
  SignallingTarget,
} from '@/services/calls/signalling/signallingClient';

/**
 * Owns one call's microphone and signalling session. The target, the token and the microphone
 * arrive in any order; the INVITE is sent when all three are present.
 */
export class CallConnection {
  private target: SignallingTarget | null = null;
  private token: string | null = null;
  private capture: MicrophoneCapture | null = null;
  private session: SignallingSession | null = null;
  private inviteStatus: 'none' | 'requested' | 'sent' = 'none';
  private isMuted = false;
  private isHeld = false;
  private isClosed = false;

  constructor(
    private readonly devices: CallDevices,
    private readonly listener: (event: SignallingEvent) => void,
  ) {}

  get hasSentInvite(): boolean {
    return this.inviteStatus === 'sent';
  }

  get hasToken(): boolean {
    return this.token !== null;
  }

  /** Replaces any earlier session. */
  prepare(target: SignallingTarget): void {
    if (this.isClosed) return;
    this.discardSession();
    this.session = this.devices.signalling.prepare(target, (event) => {
      if (event.type === 'inviteSent') this.inviteStatus = 'sent';
      this.listener(event);
    });
    this.target = target;
    this.session.setMuted(this.isMuted);
    this.session.setHeld(this.isHeld);
    this.connectIfReady();
  }

  discardSession(): void {
    this.session?.close();
    this.session = null;
    this.target = null;
    this.inviteStatus = 'none';
  }

  setToken(token: string): void {
    this.token = token;
    this.connectIfReady();
  }

  async openMicrophone(): Promise<void> {
    const capture = await this.devices.microphone.open();
    if (this.isClosed) {
      capture.close();
      return;
    }
    this.capture = capture;
    this.connectIfReady();
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.session?.setMuted(isMuted);
  }

  setHeld(isHeld: boolean): void {
    this.isHeld = isHeld;
    this.session?.setHeld(isHeld);
  }

  sendDigits(digits: string): void {
    this.session?.sendDigits(digits);
  }

  /** A prepared socket and offer belong to the previous network, so both are replaced. */
  switchNetwork(): void {
    if (this.hasSentInvite) this.session?.reconnect();
    else if (this.target) this.prepare(this.target);
  }

  close(): void {
    this.isClosed = true;
    this.capture?.close();
    this.capture = null;
    this.discardSession();
  }

  private connectIfReady(): void {
    if (!this.session || !this.token || !this.capture || this.inviteStatus !== 'none') return;
    this.inviteStatus = 'requested';
    this.session.connect(this.token, this.capture.stream);
  }
}
