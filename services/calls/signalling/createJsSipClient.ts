import { JsSipSession, type RemoteTrackListener } from './JsSipSession';
import type { SignallingClient } from './signallingClient';

/**
 * SIP over WebSocket on the WebRTC globals. `onRemoteTrack` is for a runtime that does not play
 * received audio by itself; react-native-webrtc does.
 */
export function createJsSipClient(onRemoteTrack?: RemoteTrackListener): SignallingClient {
  return { prepare: (target, listener) => new JsSipSession(target, listener, onRemoteTrack) };
}
