import { executeCommand, getServerTime } from '@/domain/requests/sync';
import { handleRequest } from '@/functions/src/core/requestHandlers';
import type { Feature } from '@/functions/src/core/server';
import { executeCommandOnce } from './executeCommandOnce';

export const syncFeature: Feature = {
  requestHandlers: [
    handleRequest(getServerTime, async ({ server }) => server.getNowMs()),
    handleRequest(executeCommand, executeCommandOnce),
  ],
};
