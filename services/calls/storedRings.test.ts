import { getRingStatus } from './storedRings';

const RING = { id: 'attempt2', userId: 'maya', expiresAtMs: 2000 };

function buildCall(phase, ringFields = {}) {
  return {
    phase,
    ring: {
      id: 'attempt2',
      answered_by: null,
      declined_user_ids: [],
      expires_at: 2000,
      ...ringFields,
    },
  };
}

test.each([
  ['a queued call', buildCall('queued'), 'ringing'],
  ['a teammate’s decline', buildCall('queued', { declined_user_ids: ['luis'] }), 'ringing'],
  ['the member’s own decline', buildCall('queued', { declined_user_ids: ['maya'] }), 'declined'],
  ['a teammate’s answer', buildCall('connected', { answered_by: 'luis' }), 'answered'],
  ['a caller in voicemail', buildCall('recording'), 'ended'],
  ['a later attempt', buildCall('queued', { id: 'attempt3', expires_at: 3000 }), 'ended'],
  [
    'a document from before the transfer',
    buildCall('connected', { id: 'attempt1', expires_at: 500, answered_by: 'luis' }),
    null,
  ],
  ['a document that has not synced', null, null],
])('%s gives the matching ring status', (_title, call, expectedStatus) => {
  expect(getRingStatus(call, RING, 1000)).toBe(expectedStatus);
});

test('a stored call that has outlived its ring does not confirm a late push', () => {
  expect(getRingStatus(buildCall('queued'), RING, 2000)).toBeNull();
});
