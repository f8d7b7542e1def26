import { z } from 'zod';
import { registerDevice, unregisterDevice } from '@/domain/requests/push';
import { MINUTE_MS } from '@/domain/time';
import { UnreachableError } from '@/services/api/apiClient';
import type { AppServices } from '@/services/appServices';
import { BackoffTimer } from '@/services/common/BackoffTimer';
import { ObservableValue } from '@/services/common/ObservableValue';
import { SerialQueue } from '@/services/common/SerialQueue';
import { logError } from '@/services/common/logError';

const STORAGE_KEY = 'push_registration';
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

const registrationSchema = z.object({
  key: z.string(),
  userId: z.string(),
  deviceId: z.string().nullable(),
});

type Registration = z.output<typeof registrationSchema>;

/**
 * Keeps this phone's device document in step with its sign-in and tokens. The registration is stored
 * outside the user's database, so a sign-out without a connection is reported later.
 */
export class DeviceRegistrar {
  /** Null until the server has accepted a registration for the current sign-in. */
  readonly deviceId = new ObservableValue<string | null>(null);
  /** True once an attempt has left the current sign-in without a device, which no call then rings. */
  readonly isRegistrationMissing = new ObservableValue(false);
  private readonly updates = new SerialQueue();
  private readonly retryTimer = new BackoffTimer(MAX_RETRY_DELAY_MS, () => this.requestUpdate());
  private hasFailed = false;

  constructor(private readonly services: Pick<AppServices, 'auth' | 'api' | 'devices'>) {
    const { auth, devices } = services;
    auth.state.subscribe(() => this.requestUpdate());
    devices.push.gateway.onTokenChange(() => this.requestUpdate());
    devices.networkType.subscribe(() => this.retryFailedUpdate());
    devices.isForeground.subscribe(() => this.retryFailedUpdate());
    this.requestUpdate();
  }

  /** Reports the current sign-in and tokens to the server, and rejects if that fails. */
  updateRegistration(): Promise<void> {
    return this.updates.run(async () => {
      const { auth } = this.services;
      const { status } = auth.state.get();
      if (status !== 'signed_in' && status !== 'signed_out') return;
      const userId = auth.session.get()?.userId;
      try {
        const registration = await this.loadRegistration();
        if (registration && registration.userId !== userId) await this.unregister(registration);
        if (userId) await this.register(userId);
      } finally {
        this.isRegistrationMissing.set(userId !== undefined && this.deviceId.get() === null);
      }
    });
  }

  private requestUpdate(): void {
    this.hasFailed = false;
    this.updateRegistration().then(
      () => this.retryTimer.reset(),
      (error) => {
        if (!(error instanceof UnreachableError)) logError(error);
        this.hasFailed = true;
        this.retryTimer.schedule();
      },
    );
  }

  private retryFailedUpdate(): void {
    if (this.hasFailed) this.requestUpdate();
  }

  private async register(userId: string): Promise<void> {
    const { api, devices } = this.services;
    const registration = (await this.loadRegistration()) ?? {
      key: devices.createId(),
      userId,
      deviceId: null,
    };
    // The key is stored first, because the server may register it although no response arrives.
    await this.saveRegistration(registration);
    const tokens = await devices.push.gateway.register();
    const { device_id } = await api.send(registerDevice, {
      ...tokens,
      registration_key: registration.key,
    });
    await this.saveRegistration({ ...registration, deviceId: device_id });
  }

  private async unregister({ key }: Registration): Promise<void> {
    this.deviceId.set(null);
    await this.services.api.send(unregisterDevice, { registration_key: key });
    await this.services.devices.secureStorage.removeItem(STORAGE_KEY);
  }

  private async loadRegistration(): Promise<Registration | null> {
    const json = await this.services.devices.secureStorage.getItem(STORAGE_KEY);
    return json === null ? null : registrationSchema.parse(JSON.parse(json));
  }

  private async saveRegistration(registration: Registration): Promise<void> {
    await this.services.devices.secureStorage.setItem(STORAGE_KEY, JSON.stringify(registration));
    this.deviceId.set(registration.deviceId);
  }
}
