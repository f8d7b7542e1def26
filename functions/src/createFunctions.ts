import type { Express } from 'express';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { createApiFunction } from './core/apiFunction';
import { runNewEffect } from './core/effectRunner';
import { EFFECTS_COLLECTION, EFFECT_TIMEOUT_S } from './core/effects';
import { createHttpApp } from './core/httpApp';
import { runScheduledJobs } from './core/scheduledJobs';
import type { Server } from './core/server';
import { createServer } from './createServer';
import type { Dependencies } from './dependencies';

const EFFECT_PATH = `${EFFECTS_COLLECTION}/{effectId}` as const;

interface CloudFunctions {
  api: HttpsFunction;
  http: HttpsFunction;
  runEffect: ReturnType<typeof onDocumentCreated<typeof EFFECT_PATH>>;
  runScheduledJobs: ScheduleFunction;
}

/** `createDependencies` runs on the first invocation, because secrets are unreadable at import. */
export function createFunctions(
  createDependencies: () => Dependencies,
  { secrets = [], minInstances = 0 }: Pick<HttpsOptions, 'secrets' | 'minInstances'> = {},
): CloudFunctions {
  let server: Server | undefined;
  let httpApp: Express | undefined;

  function getServer(): Server {
    server ??= createServer(createDependencies());
    return server;
  }

  const requestOptions = { secrets, minInstances, memory: '512MiB' } as const;
  const workerOptions = { secrets, memory: '1GiB' } as const;
  return {
    api: createApiFunction(getServer, requestOptions),
    http: onRequest({ ...requestOptions, invoker: 'public' }, (request, response) => {
      httpApp ??= createHttpApp(getServer());
      httpApp(request, response);
    }),
    runEffect: onDocumentCreated(
      {
        ...workerOptions,
        document: EFFECT_PATH,
        timeoutSeconds: EFFECT_TIMEOUT_S,
      },
      (event) =>
        runNewEffect(getServer(), event.params.effectId, Number(event.data?.get('run_at'))),
    ),
    runScheduledJobs: onSchedule(
      { ...workerOptions, schedule: 'every 1 minutes', timeoutSeconds: 300 },
      () => runScheduledJobs(getServer()),
    ),
  };
}
