import type { Server } from 'node:http';
import type { Router } from 'express';
import type { Settings } from '@/functions/src/settings';

export interface StandInContext {
  /** The Functions' settings: the credentials to expect, and `publicUrl` for webhooks. */
  settings: Settings;
  /** The shared HTTP server, for WebSocket upgrades. */
  httpServer: Server;
}

/** A local server that speaks an outside system's protocol. */
export interface StandIn {
  router: Router;
  /** Releases timers, sockets and files. */
  close?(): Promise<void> | void;
}
