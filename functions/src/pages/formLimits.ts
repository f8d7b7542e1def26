import type { Request, RequestHandler } from 'express';
import type { Request as FunctionRequest } from 'firebase-functions/https';
import { DomainError } from '@/domain/errors';
import { HOUR_MS } from '@/domain/time';
import { consumeRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import type { Server } from '@/functions/src/core/server';
import { sendPage } from './sendPage';

/** Holds every field at its maximum length, at nine encoded bytes a character. */
const FORM_MAX_SIZE_BYTES = 64 * 1024;

export const CLIENT_POST_LIMIT: RateLimit = {
  name: 'public_form_post',
  maxCount: 15,
  windowMs: HOUR_MS,
};

export const limitFormSize: RequestHandler = (request, response, next) => {
  const sizeBytes = (request as Partial<FunctionRequest>).rawBody?.length ?? 0;
  if (sizeBytes <= FORM_MAX_SIZE_BYTES) return next();
  sendPage(response, {
    status: 413,
    companyName: null,
    symbol: 'warning',
    title: 'That’s too long to send',
    message: 'Go back, shorten your text and try again.',
  });
};

/** Counts one form post by the request's client. Returns false once the client is over its limit. */
export function tryCountClientPost(server: Server, request: Request): Promise<boolean> {
  return tryConsumeRateLimit(server, CLIENT_POST_LIMIT, getClientAddress(request));
}

/** Returns false, instead of throwing, once the window of `subject` is full. */
export async function tryConsumeRateLimit(
  server: Server,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  try {
    await consumeRateLimit(server, limit, subject);
    return true;
  } catch (error) {
    if (error instanceof DomainError) return false;
    throw error;
  }
}

/** Google's front end appends the peer's address; earlier entries are the client's own claim. */
function getClientAddress(request: Request): string {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? request.ip ?? '';
}
