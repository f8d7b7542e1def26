import type { z } from 'zod';
import { assertAdmin, requireActiveUser } from '@/domain/permissions';
import type { ApiRequest } from '@/domain/requests/defineRequest';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import {
  handleRequest,
  type RequestContext,
  type RequestHandler,
} from '@/functions/src/core/requestHandlers';
import { runUserTransaction } from '@/functions/src/core/runTransaction';

export interface AdminContext extends RequestContext {
  transaction: ServerTransaction;
}

/** Checks the role again inside the transaction, so a concurrent demotion also refuses `work`. */
export function runAdminTransaction<Result>(
  { server, actor }: RequestContext,
  work: (context: AdminContext) => Promise<Result>,
): Promise<Result> {
  return runUserTransaction(server, actor, async (transaction) => {
    assertAdmin(await requireActiveUser(transaction, actor.id));
    return work({ server, actor, transaction });
  });
}

/** Serves `request` with one admin transaction. */
export function handleAdminChange<Input extends z.ZodType>(
  request: ApiRequest<Input, z.ZodNull>,
  applyChange: (context: AdminContext, input: z.output<Input>) => Promise<unknown>,
): RequestHandler {
  return handleRequest(request, async (requestContext, input) => {
    await runAdminTransaction(requestContext, (context) => applyChange(context, input));
    return null;
  });
}
