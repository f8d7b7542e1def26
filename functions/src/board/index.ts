import type { Feature } from '@/functions/src/core/server';
import { cascadeCardDeletion } from './cardHooks';
import { notifyNoteRecipients } from './noteHooks';

export const boardFeature: Feature = {
  writeHooks: [cascadeCardDeletion, notifyNoteRecipients],
};
