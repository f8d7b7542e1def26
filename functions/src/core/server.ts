import type { Router } from 'express';
import type { Dependencies } from '@/functions/src/dependencies';
import type { Effect } from './effects';
import type { RequestHandler } from './requestHandlers';
import type { WriteHook } from './writeHooks';

/** What one area of the product adds to the server. */
export interface Feature {
  requestHandlers?: RequestHandler[];
  writeHooks?: WriteHook[];
  effects?: Effect[];
  /** Each runs once a minute. */
  scheduledJobs?: ((server: Server) => Promise<void>)[];
  /** Returns routes of the `http` Function: webhooks and public pages. */
  createRouter?(server: Server): Router;
}

export interface Server extends Dependencies {
  features: Feature[];
}
