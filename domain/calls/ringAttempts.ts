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
