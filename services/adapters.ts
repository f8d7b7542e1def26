import type { CallDevices } from './calls/callDevices';
import type { Devices } from './devices';
import type { NativeViews } from './schedule/nativeViews';

/** What an entry file hands to `createApp`: the phone's adapters, or stand-ins for them. */
export interface Adapters {
  devices: Devices;
  callDevices: CallDevices;
  views: NativeViews;
}
