import { z } from 'zod';
import type { DialResult } from '@/domain/calls/callFlow';
import { CALL_TOKEN_HEADER } from '@/domain/calls/sipAccount';

export const CALL_TOKEN_FIELD = `SipHeader_${CALL_TOKEN_HEADER}` as const;

const FINAL_CALL_STATUSES = ['completed', 'busy', 'failed', 'no-answer', 'canceled'];

const durationSchema = z.coerce.number().min(0).transform(Math.round).catch(0);

/** The form fields of every voice webhook. Each carries those that apply to it. */
export const carrierLegSchema = z.object({
  CallSid: z.string().min(1).max(200),
  From: z.string().default(''),
  To: z.string().default(''),
  CallStatus: z.string().default(''),
  QueueResult: z.string().optional(),
  DialCallStatus: z.string().optional(),
  DialCallDuration: durationSchema,
  RecordingSid: z.string().max(200).nullable().default(null),
  RecordingStatus: z.string().default('completed'),
  RecordingUrl: z.url({ protocol: /^https?$/ }).optional(),
  RecordingDuration: durationSchema,
  [CALL_TOKEN_FIELD]: z.string().optional(),
});

export type CarrierLeg = z.output<typeof carrierLegSchema>;

export function isLegConnected(leg: CarrierLeg): boolean {
  return leg.QueueResult !== 'hangup' && !FINAL_CALL_STATUSES.includes(leg.CallStatus);
}

export function getDialResult({ DialCallStatus, DialCallDuration }: CarrierLeg): DialResult {
  if (DialCallStatus === 'completed' || DialCallStatus === 'answered') {
    return { status: 'answered', durationSeconds: DialCallDuration };
  }
  return { status: DialCallStatus === 'failed' ? 'failed' : 'unanswered', durationSeconds: 0 };
}
