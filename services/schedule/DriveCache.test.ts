import { DomainError } from '@/domain/errors';
import { MAX_LEG_COUNT } from '@/domain/requests/maps';
import { getLegKey } from '@/domain/visits/locations';
import { UnreachableError } from '@/services/api/apiClient';
import { DriveCache } from './DriveCache';

const DRIVE = { duration_min: 5, path: [] };
const createLeg = (index: number) => ({
  from: { lat: 30, lng: -97 },
  to: { lat: index, lng: -97 },
});

let send, cache;
beforeEach(() => {
  send = jest.fn(async (_request, { legs }) =>
    Object.fromEntries(legs.map((leg) => [getLegKey(leg), DRIVE])),
  );
  cache = new DriveCache({ send });
});

test('a leg that several screens need is requested once', async () => {
  await Promise.all([cache.loadLegs([createLeg(1)]), cache.loadLegs([createLeg(1)])]);
  await cache.loadLegs([createLeg(1)]);

  expect(send).toHaveBeenCalledTimes(1);
});

test('a long route is split at the request limit', async () => {
  await cache.loadLegs(Array.from({ length: MAX_LEG_COUNT + 1 }, (_, index) => createLeg(index)));

  expect(send.mock.calls.map(([, { legs }]) => legs.length)).toEqual([MAX_LEG_COUNT, 1]);
});

test('a leg that failed is loaded by a later call', async () => {
  send.mockRejectedValueOnce(new UnreachableError());
  await cache.loadLegs([createLeg(1)]);

  await cache.loadLegs([createLeg(1)]);

  expect(cache.state.get().drives).toEqual({ [getLegKey(createLeg(1))]: DRIVE });
});

test('requests stop once the server reports that routing is not configured', async () => {
  send.mockRejectedValue(new DomainError('routing_not_configured', ''));
  await cache.loadLegs([createLeg(1)]);

  await cache.loadLegs([createLeg(2)]);

  expect(send).toHaveBeenCalledTimes(1);
});
