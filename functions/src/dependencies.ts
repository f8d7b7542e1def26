import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { createMailer, type Mailer } from './mail/mailer';
import { createPushSender, type PushSender } from './push/pushSender';
import type { Settings } from './settings';

/** Stateless adapters are plain functions that take their group of `settings`. */
export interface Dependencies {
  settings: Settings;
  firestore: Firestore;
  auth: Auth;
  mailer: Mailer;
  pushSender: PushSender;
  getNowMs(): number;
}

export function createDependencies(app: App, settings: Settings): Dependencies {
  return {
    settings,
    firestore: getFirestore(app),
    auth: getAuth(app),
    mailer: createMailer(settings.smtp),
    pushSender: createPushSender(app, settings),
    getNowMs: Date.now,
  };
}
