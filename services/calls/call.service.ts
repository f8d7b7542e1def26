import type { AppServices } from '@/services/appServices';
import { observeValue, type Observable } from '@/services/common/ObservableValue';
import type { CallDevices } from './callDevices';
import { CallPermissions } from './CallPermissions';
import { CallController } from './controller/CallController';
import { ServerCallBackend } from './ServerCallBackend';
import { listStoredRings } from './storedRings';
import { watchStoredCalls } from './watchStoredCalls';

export interface CallService {
  controller: CallController;
  permissions: CallPermissions;
  isVoiceConfigured: Observable<boolean>;
}

export function createCallService(services: AppServices, devices: CallDevices): CallService {
  const { secureStorage, networkType, isForeground, createId } = services.devices;
  const backend = new ServerCallBackend(services);
  const controller = new CallController({ devices, backend, secureStorage, networkType, createId });

  watchStoredCalls(services.auth, async ({ store, userId }) => {
    const rings = await store.read((reader) =>
      listStoredRings(reader, userId, services.clock.getNowMs()),
    );
    for (const ring of rings) controller.receiveRing(ring);
  });

  // Permissions change in Settings, while the app is in the background.
  const permissions = new CallPermissions(devices);
  observeValue(isForeground, () => void permissions.refresh());

  return { controller, permissions, isVoiceConfigured: backend.isVoiceConfigured };
}
