import type { SipAccount } from '@/domain/calls/sipAccount';
import type { Settings } from '@/functions/src/settings';

export function findSipAccount({ voice }: Settings): SipAccount | null {
  if (!voice) return null;
  return {
    websocket_url: voice.webSocketUrl,
    domain: voice.sipDomain,
    username: voice.sipUsername,
    password: voice.sipPassword,
    // The carrier's media server has a public address, which phones reach without STUN.
    ice_servers: [],
  };
}
