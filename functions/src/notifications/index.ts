import { registerDevice, unregisterDevice } from '@/domain/requests/push';
import { handlePublicRequest, handleRequest } from '@/functions/src/core/requestHandlers';
import type { Feature } from '@/functions/src/core/server';
import { clearRemovedPushToken, deleteRevokedDevices } from '@/functions/src/push/deviceHooks';
import { deleteRegistration, saveRegistration } from '@/functions/src/push/deviceRegistration';
import { pushNotifications, retryNotificationPush } from './alertEffects';
import { markReturnedCallRead } from './markReturnedCallRead';
import {
  removeDeletedSourceNotifications,
  removeLostChatNotifications,
  removeLostLineNotifications,
} from './removalHooks';

export const notificationsFeature: Feature = {
  requestHandlers: [
    handleRequest(registerDevice, saveRegistration),
    handlePublicRequest(unregisterDevice, deleteRegistration),
  ],
  writeHooks: [
    deleteRevokedDevices,
    clearRemovedPushToken,
    markReturnedCallRead,
    removeLostLineNotifications,
    removeLostChatNotifications,
    ...removeDeletedSourceNotifications,
  ],
  effects: [pushNotifications, retryNotificationPush],
};
