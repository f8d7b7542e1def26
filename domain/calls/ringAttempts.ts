import type { Call } from '@/domain/documents';

/** True while `userId` may answer the ring attempt `attemptId`. */
export function isRingingUser(
  { phase, ring }: Pick<Call, 'phase' | 'ring'>,
  attemptId: string,
  userId: string,
  nowMs: number,
): boolean {
  return (
    phase === 'queued' &&
    ring?.id === attemptId &&
    nowMs < ring.expires_at &&
    ring.user_ids.includes(userId) &&
    !ring.declined_user_ids.includes(userId)
  );
}

/** Returns the changes that stop the attempt from ringing `userId`. */
export function declineRingAttempt(
  call: Pick<Call, 'phase' | 'ring'>,
  attemptId: string,
  userId: string,
  nowMs: number,
): Partial<Pick<Call, 'ring'>> {
  const { ring } = call;
  if (!ring || !isRingingUser(call, attemptId, userId, nowMs)) return {};
  return { ring: { ...ring, declined_user_ids: [...ring.declined_user_ids, userId] } };
}
