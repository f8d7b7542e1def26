import type { z } from 'zod';
import { DomainError } from '@/domain/errors';
import type { ApiRequest } from '@/domain/requests/defineRequest';

/** SQLite and the Android and iOS file systems report a full disk only in the error message. */
const DISK_FULL_PATTERN = /disk is full|no space left|out of space|enough space/i;

export interface ApiClient {
  /** Rejects with a `DomainError` (refused), a `ServerError` or an `UnreachableError`. */
  send<Input extends z.ZodType, Output extends z.ZodType>(
    request: ApiRequest<Input, Output>,
    input: z.input<Input>,
  ): Promise<z.output<Output>>;
}

/** No response arrived. The server may still have processed the request. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
}

/** The server responded with a failure that a later attempt may not meet. */
export class ServerError extends Error {
  override readonly name = 'ServerError';
}

/** Returns the code that selects the user's text for `error` (`errors.<code>` in i18n/). */
export function getErrorCode(error: unknown): string {
  if (error instanceof DomainError) return error.code;
  if (error instanceof UnreachableError) return 'unreachable';
  if (error instanceof ServerError) return 'server_error';
  if (error instanceof Error && DISK_FULL_PATTERN.test(error.message)) return 'storage_full';
  return 'unknown';
}

/** True when the sign-in, not the request, was refused. */
export function isSessionError(error: unknown): boolean {
  return ['session_expired', 'access_revoked'].includes(getErrorCode(error));
}
