import type { AppServices } from '@/services/appServices';
import { logError } from '@/services/common/logError';
import { observeValue, type Observable } from '@/services/common/ObservableValue';
import type { CallDevices } from './callDevices';
import { CallPermissions } from './CallPermissions';
import { CallController } from './controller/CallController';
import { ServerCallBackend } from './ServerCallBackend';
import { listStoredRings } from './storedRings';
import { watchStoredCalls } from './watchStoredCalls';

/** The local value that holds when "Ring this phone" last rang. */
export const LAST_TEST_RING_KEY = 'last_test_ring_at';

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

  controller.state.subscribe(({ calls }) => {
    if (calls.some((call) => call.isTest)) recordTestRing(services).catch(logError);
  });

  // Permissions change in Settings, while the app is in the background.
  const permissions = new CallPermissions(devices);
  observeValue(isForeground, () => void permissions.refresh());

  return { controller, permissions, isVoiceConfigured: backend.isVoiceConfigured };
}

async function recordTestRing({ auth, clock }: AppServices): Promise<void> {
  const session = await auth.restoreSession();
  await session?.store.write((writer) =>
    writer.setLocalValue(LAST_TEST_RING_KEY, clock.getNowMs()),
  );
}
