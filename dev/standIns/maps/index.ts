import { Router } from 'express';
import type { StandIn } from '@/dev/standIns/standIn';

export function createMapsStandIn(): StandIn {
  return { router: Router() };
}
