import { TELEPHONE_SAMPLE_RATE, encodeWav } from '@/domain/calls/wav';
import { playRemoteAudio } from './playRemoteAudio';

/** The microphone, peer connection and recorder of one call on the customer's phone. */
export class CustomerAudio {
  private bridge: { id: string; connection: RTCPeerConnection } | null = null;
  private readonly announcement = new Audio();
  private readonly recorder: MediaRecorder;

  constructor(private readonly microphone: MediaStream) {
    this.recorder = new MediaRecorder(microphone);
  }

  playAnnouncement(url: string): void {
    this.announcement.autoplay = true;
    this.announcement.src = url;
  }

  async createAnswer(bridgeId: string, sdp: string): Promise<string> {
    this.announcement.pause();
    const connection =
      this.bridge?.id === bridgeId ? this.bridge.connection : this.openBridge(bridgeId);
    await connection.setRemoteDescription({ type: 'offer', sdp });
    await connection.setLocalDescription();
    // The answer needs no candidates: the phone learns this end's address from its connectivity checks.
    return connection.localDescription?.sdp ?? '';
  }

  startRecording(): void {
    this.announcement.pause();
    this.recorder.start();
  }

  /** Returns a WAV file, or null if nothing was recorded. */
  async finishRecording(): Promise<Uint8Array<ArrayBuffer> | null> {
    if (this.recorder.state !== 'recording') return null;
    const { data } = await new Promise<BlobEvent>((resolve) => {
      this.recorder.ondataavailable = resolve;
      this.recorder.stop();
    });
    const decoder = new OfflineAudioContext({ length: 1, sampleRate: TELEPHONE_SAMPLE_RATE });
    // A recording that is stopped at once has no audio to decode.
    const audio = await decoder.decodeAudioData(await data.arrayBuffer()).catch(() => null);
    return audio && encodeWav({ samples: audio.getChannelData(0), sampleRate: audio.sampleRate });
  }

  close(): void {
    this.announcement.pause();
    this.bridge?.connection.close();
    for (const track of this.microphone.getTracks()) track.stop();
  }

  private openBridge(id: string): RTCPeerConnection {
    this.bridge?.connection.close();
    const connection = new RTCPeerConnection();
    for (const track of this.microphone.getTracks()) connection.addTrack(track, this.microphone);
    connection.ontrack = ({ track }) => playRemoteAudio(track);
    this.bridge = { id, connection };
    return connection;
  }
}
