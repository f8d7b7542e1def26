import { Router } from 'express';
import type { StandIn } from '@/dev/standIns/standIn';

export function createAssistantStandIn(): StandIn {
  return { router: Router() };
}
