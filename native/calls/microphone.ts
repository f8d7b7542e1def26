import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { AppState } from 'react-native';
import { mediaDevices } from 'react-native-webrtc';
import type { Microphone, MicrophonePermission } from '@/services/calls/callDevices';

function convertPermissionResponse(response: {
  granted: boolean;
  canAskAgain: boolean;
}): MicrophonePermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export const microphone: Microphone = {
  async getPermission() {
    return convertPermissionResponse(await getRecordingPermissionsAsync());
  },

  async requestPermission() {
    const permission = await microphone.getPermission();
    // The system prompt needs the app's own screen, which a lock-screen answer does not show.
    if (permission !== 'undetermined' || AppState.currentState === 'background') return permission;
    return convertPermissionResponse(await requestRecordingPermissionsAsync());
  },

  async open() {
    const stream = await mediaDevices.getUserMedia({ audio: true, video: false });
    return {
      // react-native-webrtc implements the standard MediaStream under a type of its own.
      stream: stream as unknown as MediaStream,
      // `track.stop()` only disables a track there; `release` frees the audio source.
      close: () => stream.release(),
    };
  },
};
