import type { Environment } from '@/environment/environment';
import type { ApiClient } from './api/apiClient';
import { AuthService } from './auth/auth.service';
import type { Backend } from './backend';
import { ServerClock } from './common/ServerClock';
import type { Devices } from './devices';

/** The services that exist for the whole life of the process, with or without a screen. */
export interface AppServices {
  environment: Environment;
  devices: Devices;
  backend: Backend;
  api: ApiClient;
  auth: AuthService;
  clock: ServerClock;
}

export function createAppServices(
  environment: Environment,
  backend: Backend,
  devices: Devices,
): AppServices {
  const clock = new ServerClock();
  const auth = new AuthService({ backend, devices, clock });
  devices.registerBackgroundTask(async () => {
    const session = await auth.restoreSession();
    await session?.outbox.flush();
  });
  void auth.restoreSession();
  return { environment, devices, backend, api: backend.api, auth, clock };
}
