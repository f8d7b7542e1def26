import path from 'node:path';
import { createPageRouter } from '@/dev/standIns/pages/createPageRouter';
import type { StandIn, StandInContext } from '@/dev/standIns/standIn';
import { FakeCarrier } from './FakeCarrier';
import { createApiRouter } from './apiRouter';
import { createCustomerRouter } from './customerRouter';

export function createCarrierStandIn({ settings }: StandInContext): FakeCarrier & StandIn {
  const carrier = new FakeCarrier(settings);
  const router = createPageRouter(path.join(__dirname, 'CustomerTextsPage.tsx'))
    .use(createApiRouter(carrier))
    .use('/customer', createCustomerRouter(carrier));
  return Object.assign(carrier, { router });
}
