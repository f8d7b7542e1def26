import type { Message } from '@/domain/documents';

const DIRECTION_RANKS = { in: 0, out: 1 };

/** Orders oldest first. A keyword precedes its automatic answer, which has the same `created_at`. */
export function compareMessages(left: Message, right: Message): number {
  return (
    left.created_at - right.created_at ||
    DIRECTION_RANKS[left.direction] - DIRECTION_RANKS[right.direction]
  );
}
