import { createJsSipClient } from '@/services/calls/signalling/createJsSipClient';
import type {
  SignallingEvent,
  SignallingTarget,
} from '@/services/calls/signalling/signallingClient';
import { measureFrequency, PHONE_TONE_HZ } from './tones';

/** Runs in Chromium: the production SIP client, with a tone in place of the microphone. */
function createPhone(target: SignallingTarget) {
  const audioContext = new AudioContext();
  const microphone = audioContext.createMediaStreamDestination();
  const oscillator = new OscillatorNode(audioContext, { frequency: PHONE_TONE_HZ });
  oscillator.connect(new GainNode(audioContext, { gain: 0.5 })).connect(microphone);
  oscillator.start();

  const analyser = new AnalyserNode(audioContext, { fftSize: 16384 });
  const audioElement = new Audio();
  const client = createJsSipClient((track) => {
    // Chromium decodes a remote track only while a media element plays it.
    audioElement.srcObject = new MediaStream([track]);
    void audioElement.play();
    audioContext.createMediaStreamSource(new MediaStream([track])).connect(analyser);
  });

  const events: SignallingEvent[] = [];
  const session = client.prepare(target, (event) => events.push(event));
  return {
    events,
    session,
    connect: (token: string) => session.connect(token, microphone.stream),
    isMicrophoneEnabled: () => microphone.stream.getAudioTracks()[0].enabled,
    measureReceivedFrequency() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      return measureFrequency(samples, audioContext.sampleRate);
    },
  };
}

export type BrowserPhone = ReturnType<typeof createPhone>;

declare global {
  interface Window {
    createPhone: typeof createPhone;
  }
}

window.createPhone = createPhone;
