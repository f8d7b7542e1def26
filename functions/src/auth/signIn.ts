import type { z } from 'zod';
import type { User } from '@/domain/documents';
import { DomainError } from '@/domain/errors';
import type { verifySignInCode } from '@/domain/requests/auth';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { queryDocuments } from '@/functions/src/core/documentReads';
import { consumeRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import type { Server } from '@/functions/src/core/server';
import { CODE_LIFETIME_MIN, consumeSignInCode, issueSignInCode } from './signInCodes';

const CODE_RATE_LIMITS: RateLimit[] = [
  { name: 'sign_in_code', maxCount: 5, windowMs: 15 * MINUTE_MS },
  { name: 'sign_in_code_daily', maxCount: 30, windowMs: DAY_MS },
];

export async function sendSignInCode(server: Server, { email }: { email: string }): Promise<null> {
  const user = await requireUserByEmail(server, email);
  for (const limit of CODE_RATE_LIMITS) await consumeRateLimit(server, limit, email);
  const code = await issueSignInCode(server, user.id);
  await server.mailer.sendMail({
    to: email,
    subject: `${code} is your Porchline sign-in code`,
    text: [
      `Your Porchline sign-in code is ${code}.`,
      `It works once, for ${CODE_LIFETIME_MIN} minutes. If you didn’t ask for it, you can ignore this email.`,
    ].join('\n\n'),
  });
  return null;
}

export async function exchangeCodeForToken(
  server: Server,
  { email, code }: z.output<typeof verifySignInCode.input>,
): Promise<z.input<typeof verifySignInCode.output>> {
  const user = await requireUserByEmail(server, email);
  await consumeSignInCode(server, user.id, code);
  const token = await server.auth
    .createCustomToken(user.id, { org_id: user.org_id, role: user.role })
    .catch((error) => {
      // The error is logged, and the SDK's `cause` holds the signing request with its access token.
      throw new Error(`createCustomToken failed: ${error}`);
    });
  return { token, user_id: user.id, org_id: user.org_id };
}

async function requireUserByEmail(server: Server, email: string): Promise<User> {
  const [user] = await queryDocuments(server, 'users', (query) =>
    query.where('email', '==', email).where('is_active', '==', true).limit(1),
  );
  if (!user) throw new DomainError('unknown_organisation', 'email matches no active user');
  return user;
}
