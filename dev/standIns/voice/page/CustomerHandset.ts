import type {
  CarrierMessage,
  CustomerMessage,
  CustomerStatus,
} from '@/dev/standIns/voice/customerProtocol';
import { ObservableValue } from '@/services/common/ObservableValue';
import { CustomerAudio } from './CustomerAudio';

export interface HandsetState {
  status: CustomerStatus | 'offline';
  peerNumber: string;
  /** Greetings and keypad digits from the far end, or why the microphone did not open. */
  notice: string;
}

/** The customer's end of the stand-in's WebSocket. */
export class CustomerHandset {
  readonly state = new ObservableValue<HandsetState>({
    status: 'offline',
    peerNumber: '',
    notice: '',
  });
  private socket: WebSocket | null = null;
  private audio: CustomerAudio | null = null;

  /** Takes calls for `number`; null withholds it. */
  register(number: string | null): void {
    this.socket?.close();
    this.update({ status: 'offline' });
    const query = new URLSearchParams(number ? { number } : {});
    this.socket = new WebSocket(`ws://${window.location.host}/voice/customer?${query}`);
    this.socket.onopen = () => this.update({ status: 'idle' });
    this.socket.onmessage = ({ data }) => void this.handleMessage(JSON.parse(data));
  }

  dial(number: string): Promise<void> {
    return this.startCall({ type: 'dial', number });
  }

  accept(): Promise<void> {
    return this.startCall({ type: 'accept' });
  }

  async hangUp(): Promise<void> {
    const voicemail = await this.audio?.finishRecording();
    if (voicemail) this.socket?.send(voicemail);
    this.send({ type: 'hangUp' });
  }

  private async startCall(message: CustomerMessage): Promise<void> {
    try {
      this.audio = new CustomerAudio(await navigator.mediaDevices.getUserMedia({ audio: true }));
      this.update({ notice: '' });
      this.send(message);
    } catch (error) {
      this.update({ notice: `The microphone did not open. ${String(error)}` });
    }
  }

  private async handleMessage(message: CarrierMessage): Promise<void> {
    switch (message.type) {
      case 'status':
        if (message.status === 'recording') this.audio?.startRecording();
        if (message.status === 'idle') this.audio?.close();
        return this.update({ status: message.status, peerNumber: message.peerNumber });
      case 'offer':
        if (this.audio)
          this.send({
            type: 'answer',
            sdp: await this.audio.createAnswer(message.bridgeId, message.sdp),
          });
        return;
      case 'play':
        return this.audio?.playAnnouncement(message.url);
      case 'heard':
        return this.update({ notice: this.state.get().notice + message.text });
    }
  }

  private send(message: CustomerMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private update(changes: Partial<HandsetState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }
}
