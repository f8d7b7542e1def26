import assert from 'node:assert/strict';
import { runTool } from './runTool';

const LOCAL_MODULE_CLASSES = {
  apple: ['PorchlineCallsModule', 'VoipPushSubscriber'],
  android: ['app.porchline.calls.PorchlineCallsModule'],
};
const CALL_LIBRARIES = ['react-native-callkeep', 'react-native-webrtc'];

function assertLinked(command: string, platform: string, expectedNames: string[]): void {
  const json = runTool('expo-modules-autolinking', [command, '--platform', platform, '--json']);
  for (const name of expectedNames) {
    assert.ok(json.includes(`"${name}"`), `${name} is not autolinked on ${platform}`);
  }
}

export function checkAutolinking(): void {
  assertLinked('resolve', 'apple', LOCAL_MODULE_CLASSES.apple);
  assertLinked('resolve', 'android', LOCAL_MODULE_CLASSES.android);
  assertLinked('react-native-config', 'ios', CALL_LIBRARIES);
  assertLinked('react-native-config', 'android', CALL_LIBRARIES);
}
