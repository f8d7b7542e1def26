import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { DomainError } from '@/domain/errors';
import { SIGN_IN_CODE_LENGTH } from '@/domain/requests/auth';
import { MINUTE_MS } from '@/domain/time';
import type { Server } from '@/functions/src/core/server';

export const CODE_LIFETIME_MIN = 10;
const MAX_WRONG_ATTEMPT_COUNT = 5;

interface SignInCodeRecord {
  hash: Buffer;
  wrong_attempt_count: number;
  expires_at: Timestamp;
}

/** Replaces the user's code with a new one, of which only the hash is stored. */
export async function issueSignInCode(server: Server, userId: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const record: SignInCodeRecord = {
    hash: hashCode(server, userId, code),
    wrong_attempt_count: 0,
    expires_at: Timestamp.fromMillis(server.getNowMs() + CODE_LIFETIME_MIN * MINUTE_MS),
  };
  await getCodeReference(server, userId).set(record);
  return code;
}

/** Deletes the user's code if it equals `code`; otherwise counts the attempt and refuses it. */
export async function consumeSignInCode(
  server: Server,
  userId: string,
  code: string,
): Promise<void> {
  const reference = getCodeReference(server, userId);
  // The error code is returned, because throwing would roll back the attempt count.
  const errorCode = await server.firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data() as SignInCodeRecord | undefined;
    if (!record || record.expires_at.toMillis() <= server.getNowMs()) return 'code_expired';
    if (record.wrong_attempt_count >= MAX_WRONG_ATTEMPT_COUNT) return 'code_void';
    if (timingSafeEqual(record.hash, hashCode(server, userId, code))) {
      transaction.delete(reference);
      return null;
    }
    const wrongAttemptCount = record.wrong_attempt_count + 1;
    transaction.update(reference, { wrong_attempt_count: wrongAttemptCount });
    return wrongAttemptCount < MAX_WRONG_ATTEMPT_COUNT ? 'code_wrong' : 'code_void';
  });
  if (errorCode) throw new DomainError(errorCode, `The sign-in code of user ${userId} was refused`);
}

function hashCode(server: Server, userId: string, code: string): Buffer {
  return createHmac('sha256', server.settings.signInCodeSecret)
    .update(`${userId}:${code}`)
    .digest();
}

function getCodeReference(server: Server, userId: string): DocumentReference {
  return server.firestore.collection('sign_in_codes').doc(userId);
}
