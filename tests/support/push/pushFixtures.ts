import { SeedData, type SeedFields } from '@/dev/seed/SeedData';
import { createAlertPush } from '@/domain/push/alertPush';
import type { AddressedPush } from '@/functions/src/push/pushMessage';
import { buildRingPush } from '@/tests/support/calls/callFixtures';

export function addNotification(
  seed: SeedData,
  fields: Partial<SeedFields<'notifications'>> & { user_id: string },
) {
  return seed.add('notifications', {
    kind: 'tag',
    target_type: 'card',
    target_id: 'repipe',
    title: 'Luis tagged you',
    body: 'Copper or PEX?',
    at: Date.now(),
    ...fields,
  });
}

export function buildAddressedPush(
  type: AddressedPush['type'],
  deviceFields: Omit<SeedFields<'devices'>, 'user_id'>,
): AddressedPush {
  const seed = new SeedData('juniper');
  const address = {
    device: seed.add('devices', { user_id: 'maya', ...deviceFields }),
    token: 'device-token',
  };
  const notification = addNotification(seed, { id: 'notification-1', user_id: 'maya' });
  return type === 'ring'
    ? { ...address, type, payload: buildRingPush() }
    : { ...address, type, payload: createAlertPush(notification, 3) };
}
