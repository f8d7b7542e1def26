import type { RingPush } from '@/domain/calls/ringPush';
import type { SipAccount } from '@/domain/calls/sipAccount';
import { parseRingPush } from '@/services/calls/ring';

export const USER_ID = 'maya';
export const RING_ID = '0b7e3c1a-0000-4000-8000-000000000001';
export const SECOND_RING_ID = '0b7e3c1a-0000-4000-8000-000000000002';
export const THIRD_RING_ID = '0b7e3c1a-0000-4000-8000-000000000003';
export const OUTGOING_ID = 'outgoing-1';
export const RING_TIMEOUT_MS = 30_000;

export const SIP_ACCOUNT: SipAccount = {
  websocket_url: 'wss://sip.example.com',
  domain: 'sip.example.com',
  username: 'porchline',
  password: 'current-password',
  ice_servers: [],
};

export const DESTINATION = {
  line: { id: 'service', label: 'Service', number: '+13035550110' },
  party: { customerId: 'dana', number: '+13035550142', displayName: 'Dana Whitfield' },
};

export function buildRingPush(overrides: Partial<RingPush> = {}): RingPush {
  return {
    type: 'ring',
    ring_attempt_id: RING_ID,
    call_id: 'call-1',
    user_id: USER_ID,
    line_id: 'service',
    line_label: 'Service',
    line_number: '+13035550110',
    customer_id: 'dana',
    caller_number: '+13035550142',
    caller_name: 'Dana Whitfield',
    transferred_by: '',
    call_token: 'pushed-token',
    ring_timeout_s: String(RING_TIMEOUT_MS / 1000),
    expires_at: String(Date.now() + RING_TIMEOUT_MS),
    ...overrides,
  };
}

export function buildListenerRing(ringId = RING_ID) {
  return parseRingPush(buildRingPush({ ring_attempt_id: ringId, call_token: '' }))!;
}
