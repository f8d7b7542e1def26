import express, { type ErrorRequestHandler, type Express } from 'express';
import * as logger from 'firebase-functions/logger';
import { DomainError } from '@/domain/errors';
import type { Server } from './server';

const respondWithError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  if (error instanceof DomainError) {
    response.status(400).type('text/plain').send(error.code);
    return;
  }
  logger.error('An http request failed', error);
  response.status(500).type('text/plain').send('server_error');
};

/** Cloud Functions parses the request body before this app runs. */
export function createHttpApp(server: Server): Express {
  const app = express().disable('x-powered-by');
  // The app's reachability probe.
  app.get('/health', (_request, response) => {
    response
      .set({ 'Access-Control-Allow-Origin': '*', 'Cache-Control': 'no-store' })
      .sendStatus(204);
  });
  for (const feature of server.features) {
    if (feature.createRouter) app.use(feature.createRouter(server));
  }
  return app.use(respondWithError);
}
