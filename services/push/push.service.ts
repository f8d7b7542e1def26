import type { AppServices } from '@/services/appServices';
import type { CallService } from '@/services/calls/call.service';

export interface PushService {
  services: AppServices;
  calls: CallService;
}

export function createPushService(services: AppServices, calls: CallService): PushService {
  return { services, calls };
}
