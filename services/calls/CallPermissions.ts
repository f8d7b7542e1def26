import { logError } from '@/services/common/logError';
import { ObservableValue } from '@/services/common/ObservableValue';
import type { CallDevices, MicrophonePermission } from './callDevices';

export interface CallPermissionState {
  microphone: MicrophonePermission;
  fullScreen: 'granted' | 'denied' | 'not_required';
  hasCallingAccount: boolean;
}

/** What the operating system allows for calls. The value is null until it has been read. */
export class CallPermissions extends ObservableValue<CallPermissionState | null> {
  constructor(private readonly devices: CallDevices) {
    super(null);
  }

  /** Never rejects; a failed read keeps the previous value. */
  async refresh(): Promise<void> {
    const { microphone, readiness } = this.devices;
    try {
      this.set({
        microphone: await microphone.getPermission(),
        fullScreen: await readiness.getFullScreenPermission(),
        hasCallingAccount: await readiness.isCallingAccountAvailable(),
      });
    } catch (error) {
      logError(error);
    }
  }

  /** Shows the system prompt, or Settings once the prompt can no longer be shown. */
  async requestMicrophone(): Promise<void> {
    const { microphone, readiness } = this.devices;
    if ((await microphone.getPermission()) === 'denied') await readiness.openAppSettings();
    else await microphone.requestPermission();
    await this.refresh();
  }

  requestFullScreen(): Promise<void> {
    return this.devices.readiness.openFullScreenSettings();
  }
}
