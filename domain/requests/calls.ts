import { z } from 'zod';
import { sipAccountSchema } from '@/domain/calls/sipAccount';
import { idSchema } from '@/domain/fields';
import { defineRequest } from './defineRequest';

/** Leaves the member time to lock the phone. */
export const TEST_RING_DELAY_S = 10;

const ringAttemptInput = z.object({ call_id: idSchema, ring_attempt_id: idSchema });

export const getSipAccount = defineRequest({
  name: 'getSipAccount',
  access: 'member',
  input: z.null(),
  /** Null when the operator has not configured voice. */
  output: sipAccountSchema.nullable(),
});

export const startOutgoingCall = defineRequest({
  name: 'startOutgoingCall',
  access: 'member',
  input: z.object({ call_id: z.guid(), line_id: idSchema, number: z.string().max(32) }),
  output: z.object({ token: z.string(), account: sipAccountSchema }),
});

export const getRingToken = defineRequest({
  name: 'getRingToken',
  access: 'member',
  input: ringAttemptInput,
  output: z.string(),
});

export const declineCall = defineRequest({
  name: 'declineCall',
  access: 'member',
  input: ringAttemptInput,
  output: z.null(),
});

export const transferCall = defineRequest({
  name: 'transferCall',
  access: 'member',
  input: z.object({ call_id: idSchema, user_id: idSchema }),
  output: z.null(),
});

export const requestTestRing = defineRequest({
  name: 'requestTestRing',
  access: 'member',
  input: z.object({ device_id: idSchema }),
  output: z.null(),
});
