import type { z } from 'zod';
import type { User } from '@/domain/documents';
import { parseInput } from '@/domain/errors';
import { assertAdmin } from '@/domain/permissions';
import type { ApiRequest } from '@/domain/requests/defineRequest';
import { authenticateUser, type Credentials } from './authenticateUser';
import type { Server } from './server';

export interface RequestContext {
  server: Server;
  /** Read from Firestore for this request, so it reflects a demotion or deactivation at once. */
  actor: User;
}

export interface RequestHandler {
  name: string;
  handle(server: Server, credentials: Credentials | null, input: unknown): Promise<unknown>;
}

/** Serves `request` to signed-in users, and only to admins if its access is `admin`. */
export function handleRequest<Input extends z.ZodType, Output extends z.ZodType>(
  request: ApiRequest<Input, Output>,
  handle: (context: RequestContext, input: z.output<Input>) => Promise<z.input<Output>>,
): RequestHandler {
  return {
    name: request.name,
    async handle(server, credentials, input) {
      const actor = await authenticateUser(server, credentials);
      if (request.access === 'admin') assertAdmin(actor);
      return handle({ server, actor }, parseInput(request.input, input));
    },
  };
}

/** Serves `request` to anyone. */
export function handlePublicRequest<Input extends z.ZodType, Output extends z.ZodType>(
  request: ApiRequest<Input, Output>,
  handle: (server: Server, input: z.output<Input>) => Promise<z.input<Output>>,
): RequestHandler {
  return {
    name: request.name,
    handle: async (server, _credentials, input) => handle(server, parseInput(request.input, input)),
  };
}
