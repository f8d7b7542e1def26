import { z } from 'zod';
import { DomainError } from '@/domain/errors';
import { ServerError, UnreachableError } from '@/services/api/apiClient';

/** Our Function sets `details` on every failure, so an error without it never reached our code. */
const functionErrorSchema = z.object({
  message: z.string(),
  details: z.object({ code: z.string(), is_permanent: z.boolean() }),
});

const EXPIRED_SIGN_IN_CODES = [
  'auth/user-token-expired',
  'auth/user-disabled',
  'auth/invalid-user-token',
  'auth/invalid-refresh-token',
];

export function hasFirebaseCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Converts a failure of the Firebase SDK to one of the errors that `ApiClient` documents. */
export function convertFirebaseError(error: unknown, requestName: string): Error {
  if (error instanceof DomainError || error instanceof UnreachableError) return error;
  if (EXPIRED_SIGN_IN_CODES.some((code) => hasFirebaseCode(error, code))) {
    return new DomainError(
      'session_expired',
      `The ID token for ${requestName} cannot be refreshed`,
    );
  }
  const functionError = functionErrorSchema.safeParse(error).data;
  if (!functionError)
    return new UnreachableError(`No response to ${requestName}`, { cause: error });
  const { message, details } = functionError;
  return details.is_permanent ? new DomainError(details.code, message) : new ServerError(message);
}
