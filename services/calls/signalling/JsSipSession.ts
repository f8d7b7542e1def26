import { UA, WebSocketInterface } from 'jssip';
import type { EndEvent, OutgoingEvent, RTCSession } from 'jssip/lib/RTCSession';
import { CALL_TOKEN_HEADER } from '@/domain/calls/sipAccount';
import { logError } from '@/services/common/logError';
import { getEndCause } from './getEndCause';
import { ReinviteScheduler } from './ReinviteScheduler';
import type { SignallingEvent, SignallingSession, SignallingTarget } from './signallingClient';

/** JsSIP waits for ICE gathering without a limit, and an unreachable ICE server stalls it. */
const ICE_GATHERING_TIMEOUT_MS = 500;

export type RemoteTrackListener = (track: MediaStreamTrack) => void;

/** One user agent, socket and INVITE. The phone never registers. */
export class JsSipSession implements SignallingSession {
  private readonly socket: WebSocketInterface;
  private readonly userAgent: UA;
  private readonly session: RTCSession;
  private readonly reinvites: ReinviteScheduler;
  private provideStream: ((stream: MediaStream) => void) | null = null;
  private invite: { token: string; stream: MediaStream } | null = null;
  private remoteTrack: MediaStreamTrack | null = null;
  private isOfferPrepared = false;
  private isMuted = false;
  private isHeld = false;
  private isInterrupted = false;
  private isClosed = false;

  constructor(
    { account, number }: SignallingTarget,
    private readonly listener: (event: SignallingEvent) => void,
    private readonly onRemoteTrack?: RemoteTrackListener,
  ) {
    this.socket = new WebSocketInterface(account.websocket_url);
    this.userAgent = new UA({
      sockets: [this.socket],
      uri: `sip:${account.username}@${account.domain}`,
      password: account.password,
      register: false,
      session_timers: false,
      connection_recovery_min_interval: 1,
      connection_recovery_max_interval: 2,
    });
    this.userAgent.on('connected', () => this.handleSocketOpen());

    // JsSIP creates the peer connection at once and awaits `mediaStream` before the INVITE, so a
    // pending promise lets ICE gather while the phone rings. Its types allow only a stream.
    const pendingStream = new Promise<MediaStream>((resolve) => {
      this.provideStream = resolve;
    });
    this.session = this.userAgent.call(`sip:${number}@${account.domain}`, {
      mediaStream: pendingStream as unknown as MediaStream,
      mediaConstraints: { audio: true, video: false },
      pcConfig: { iceServers: account.ice_servers },
    });
    this.reinvites = new ReinviteScheduler(this.session, this.socket, () => this.reportRecovery());
    this.observeSession();
    this.observePeerConnection();
    this.userAgent.start();
    void this.prepareOffer();
  }

  connect(token: string, stream: MediaStream): void {
    this.invite = { token, stream };
    this.applyTrackState();
    this.sendInviteIfReady();
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.applyTrackState();
  }

  setHeld(isHeld: boolean): void {
    this.isHeld = isHeld;
    this.applyTrackState();
    this.reinvites.requestHold(isHeld);
  }

  sendDigits(digits: string): void {
    const tones = digits.replace(/[^\d*#,]/g, '');
    // JsSIP sends these as SIP INFO, which matters because react-native-webrtc has no DTMF sender.
    if (tones && this.session.isEstablished() && this.socket.isConnected()) {
      this.session.sendDTMF(tones);
    }
  }

  reconnect(): void {
    if (!this.session.isEstablished()) return;
    this.isInterrupted = true;
    this.emitEvent({ type: 'interrupted' });
    // A socket on a lost network can look open for minutes.
    this.socket.disconnect();
    this.socket.connect();
  }

  close(): void {
    this.isClosed = true;
    this.userAgent.stop();
  }

  private emitEvent(event: SignallingEvent): void {
    if (!this.isClosed) this.listener(event);
  }

  private async prepareOffer(): Promise<void> {
    const { connection } = this.session;
    try {
      connection.addTransceiver('audio', { direction: 'sendrecv' });
      await connection.setLocalDescription(await connection.createOffer());
    } catch (error) {
      // JsSIP creates an offer of its own when it sends the INVITE.
      if (!this.isClosed) logError(error);
    }
    this.isOfferPrepared = true;
    this.sendInviteIfReady();
  }

  private sendInviteIfReady(): void {
    if (this.invite && this.isOfferPrepared && this.socket.isConnected()) {
      this.provideStream?.(this.invite.stream);
    }
  }

  private handleSocketOpen(): void {
    // The carrier routes its BYE to the new socket only after a re-INVITE.
    if (this.session.isEstablished()) this.reinvites.requestIceRestart();
    else this.sendInviteIfReady();
  }

  private applyTrackState(): void {
    if (this.session.isEnded()) return;
    const isSending = !this.isMuted && !this.isHeld;
    // JsSIP resets the track from its own mute flag on every re-INVITE.
    if (isSending) this.session.unmute({ audio: true });
    else this.session.mute({ audio: true });
    for (const track of this.invite?.stream.getAudioTracks() ?? []) track.enabled = isSending;
    if (this.remoteTrack) this.remoteTrack.enabled = !this.isHeld;
  }

  private observeSession(): void {
    const { session } = this;
    session.on('icecandidate', ({ ready }) => setTimeout(ready, ICE_GATHERING_TIMEOUT_MS));
    session.on('sending', ({ request }) => {
      if (this.invite) request.setHeader(CALL_TOKEN_HEADER, this.invite.token);
      this.emitEvent({ type: 'inviteSent' });
    });
    session.on('progress', ({ response }: OutgoingEvent) => {
      const hasEarlyMedia = Boolean(response.body) || this.remoteTrack !== null;
      this.emitEvent({ type: 'remoteRinging', hasEarlyMedia });
    });
    session.on('confirmed', () => {
      this.emitEvent({ type: 'connected' });
      this.reinvites.sendNextReinvite();
    });
    session.on('failed', ({ message }: EndEvent) => {
      const statusCode = message && 'status_code' in message ? message.status_code : null;
      this.emitEvent({ type: 'ended', cause: getEndCause(statusCode) });
    });
    session.on('ended', ({ originator }: EndEvent) => {
      this.emitEvent({
        type: 'ended',
        cause: originator === 'remote' ? 'remote_hangup' : 'failed',
      });
    });
  }

  private observePeerConnection(): void {
    const { connection } = this.session;
    connection.addEventListener('track', ({ track }) => {
      this.remoteTrack = track;
      this.applyTrackState();
      this.onRemoteTrack?.(track);
    });
    connection.addEventListener('connectionstatechange', () => {
      if (connection.connectionState === 'disconnected') this.reconnect();
      // JsSIP would keep the call open.
      if (connection.connectionState === 'failed')
        this.emitEvent({ type: 'ended', cause: 'failed' });
      this.reportRecovery();
    });
  }

  private reportRecovery(): void {
    if (this.isInterrupted && this.session.connection.connectionState === 'connected') {
      this.isInterrupted = false;
      this.emitEvent({ type: 'recovered' });
    }
  }
}
