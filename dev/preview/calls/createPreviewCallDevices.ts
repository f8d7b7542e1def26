import { playRemoteAudio } from '@/dev/standIns/voice/page/playRemoteAudio';
import type { CallDevices, Microphone, MicrophonePermission } from '@/services/calls/callDevices';
import { createJsSipClient } from '@/services/calls/signalling/createJsSipClient';
import { previewCallUi } from './PreviewCallUi';

const microphone: Microphone = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  async requestPermission(): Promise<MicrophonePermission> {
    const permission = await microphone.getPermission();
    if (permission !== 'undetermined') return permission;
    try {
      (await microphone.open()).close();
      return 'granted';
    } catch {
      return 'denied';
    }
  },
  async open() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    return { stream, close: () => stream.getTracks().forEach((track) => track.stop()) };
  },
};

async function explainBrowserSettings(): Promise<void> {
  window.alert('A phone opens its Settings here. In the preview, use the browser’s site settings.');
}

export function createPreviewCallDevices(): CallDevices {
  return {
    ui: previewCallUi,
    signalling: createJsSipClient(playRemoteAudio),
    microphone,
    readiness: {
      isCallingAccountAvailable: async () => true,
      getFullScreenPermission: async () => 'not_required',
      openFullScreenSettings: explainBrowserSettings,
      openAppSettings: explainBrowserSettings,
    },
  };
}
