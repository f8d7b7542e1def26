import { Linking, Platform } from 'react-native';
import RNCallKeep from 'react-native-callkeep';
import { registerGlobals } from 'react-native-webrtc';
import { getAndroidCallsModule, getIosCallsModule } from '@/modules/porchline-calls';
import type { CallDevices } from '@/services/calls/callDevices';
import { createJsSipClient } from '@/services/calls/signalling/createJsSipClient';
import { AndroidCallUi } from './AndroidCallUi';
import { IosCallUi } from './IosCallUi';
import { microphone } from './microphone';

type PlatformDevices = Pick<CallDevices, 'ui' | 'readiness'>;

function createIosDevices(): PlatformDevices {
  return {
    ui: new IosCallUi(getIosCallsModule()),
    readiness: {
      isCallingAccountAvailable: async () => true,
      getFullScreenPermission: async () => 'not_required',
      openFullScreenSettings: () => Linking.openSettings(),
      openAppSettings: () => Linking.openSettings(),
    },
  };
}

function createAndroidDevices(): PlatformDevices {
  const callsModule = getAndroidCallsModule();
  return {
    ui: new AndroidCallUi(callsModule),
    readiness: {
      isCallingAccountAvailable: () => RNCallKeep.hasPhoneAccount(),
      getFullScreenPermission: async () =>
        (await callsModule.canUseFullScreenIntent()) ? 'granted' : 'denied',
      openFullScreenSettings: () => callsModule.openFullScreenIntentSettings(),
      openAppSettings: () => Linking.openSettings(),
    },
  };
}

export function createCallDevices(): CallDevices {
  // JsSIP reads RTCPeerConnection and RTCSessionDescription from the global scope.
  registerGlobals();
  const platformDevices = Platform.OS === 'ios' ? createIosDevices() : createAndroidDevices();
  return { ...platformDevices, microphone, signalling: createJsSipClient() };
}
