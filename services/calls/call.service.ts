import type { AppServices } from '@/services/appServices';
import type { CallDevices } from './callDevices';

export interface CallService {
  services: AppServices;
  devices: CallDevices;
}

export function createCallService(services: AppServices, devices: CallDevices): CallService {
  return { services, devices };
}
