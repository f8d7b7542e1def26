import { Router } from 'express';
import type { StandIn, StandInContext } from '@/dev/standIns/standIn';

export function createCarrierStandIn({ settings }: StandInContext): StandIn {
  return { router: Router().get('/', (_request, response) => response.send(settings.publicUrl)) };
}
