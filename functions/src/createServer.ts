import { adminFeature } from './admin';
import { assistantFeature } from './assistant';
import { authFeature } from './auth';
import { boardFeature } from './board';
import { callsFeature } from './calls';
import { chatFeature } from './chat';
import type { Server } from './core/server';
import { customersFeature } from './customers';
import type { Dependencies } from './dependencies';
import { importsFeature } from './imports';
import { mediaFeature } from './media';
import { notificationsFeature } from './notifications';
import { quotesFeature } from './quotes';
import { reviewsFeature } from './reviews';
import { scheduleFeature } from './schedule';
import { syncFeature } from './sync';
import { textingFeature } from './texting';
import { todosFeature } from './todos';

const FEATURES = [
  adminFeature,
  assistantFeature,
  authFeature,
  boardFeature,
  callsFeature,
  chatFeature,
  customersFeature,
  importsFeature,
  mediaFeature,
  notificationsFeature,
  quotesFeature,
  reviewsFeature,
  scheduleFeature,
  syncFeature,
  textingFeature,
  todosFeature,
];

export function createServer(dependencies: Dependencies): Server {
  return { ...dependencies, features: FEATURES };
}
