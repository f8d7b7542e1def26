import type { App } from 'firebase-admin/app';
import type { Settings } from '@/functions/src/settings';

export interface PushSender {
  app: App;
  settings: Settings;
}

export function createPushSender(app: App, settings: Settings): PushSender {
  return { app, settings };
}
