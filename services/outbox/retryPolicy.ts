import { getCommand } from '@/domain/commands/registry';
import { DomainError } from '@/domain/errors';
import { UnreachableError, getErrorCode, isSessionError } from '@/services/api/apiClient';
import type { OutboxEntry } from './outboxEntries';

const MAX_ATTEMPT_COUNT = 3;

/** True when `error` says nothing about the entry, so no attempt is counted. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof UnreachableError || isSessionError(error);
}

export function getChangesAfterFailure(entry: OutboxEntry, error: unknown): Partial<OutboxEntry> {
  const attemptCount = entry.attempt_count + 1;
  const isFinal = error instanceof DomainError || attemptCount >= MAX_ATTEMPT_COUNT;
  return {
    status: isFinal ? 'failed' : 'pending',
    attempt_count: attemptCount,
    error_code: getErrorCode(error),
    // Only a refusal proves that no earlier attempt was committed.
    ...(error instanceof DomainError && { is_possibly_sent: false }),
  };
}

export function isConfirmationDue(entry: OutboxEntry, nowMs: number): boolean {
  const timeoutMs = getCommand(entry.name).getConfirmationTimeoutMs?.(entry.input) ?? Infinity;
  // The absolute value also catches a clock that was set back while the entry was queued.
  return Math.abs(nowMs - entry.confirmed_at) > timeoutMs;
}
