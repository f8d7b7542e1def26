import {
  HttpsError,
  onCall,
  type CallableOptions,
  type HttpsFunction,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { DomainError, parseInput } from '@/domain/errors';
import type { Credentials } from './authenticateUser';
import type { Server } from './server';

const envelopeSchema = z.object({ name: z.string().max(64), input: z.unknown() });

/** One callable serves every request, so that one warm instance covers the whole app. */
export function createApiFunction(
  getServer: () => Server,
  options: CallableOptions = {},
): HttpsFunction {
  return onCall(options, async ({ auth, data }) => {
    const credentials = auth
      ? { userId: auth.uid, orgId: auth.token.org_id, signedInAtMs: auth.token.auth_time * 1000 }
      : null;
    try {
      return await dispatchRequest(getServer(), credentials, data);
    } catch (error) {
      if (error instanceof DomainError) {
        throw new HttpsError('failed-precondition', error.message, {
          code: error.code,
          is_permanent: true,
        });
      }
      logger.error('An api request failed', error);
      throw new HttpsError('internal', 'The request failed; see the Function log', {
        code: 'server_error',
        is_permanent: false,
      });
    }
  });
}

export function dispatchRequest(
  server: Server,
  credentials: Credentials | null,
  data: unknown,
): Promise<unknown> {
  const { name, input } = parseInput(envelopeSchema, data);
  const handler = server.features
    .flatMap((feature) => feature.requestHandlers ?? [])
    .find((candidate) => candidate.name === name);
  if (!handler) throw new DomainError('unsupported', `Unknown request name: ${name}`);
  return handler.handle(server, credentials, input);
}
