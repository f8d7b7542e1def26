import type { Feature } from '@/functions/src/core/server';
import { notifyAssignee, notifyOwnerOfCompletion, retractNotifications } from './todoNotifications';

export const todosFeature: Feature = {
  writeHooks: [notifyAssignee, notifyOwnerOfCompletion, retractNotifications],
};
