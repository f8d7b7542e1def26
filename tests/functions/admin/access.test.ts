import * as adminRequests from '@/domain/requests/admin';
import { deleteOwnAccount } from '@/domain/requests/profile';
import { getServerTime } from '@/domain/requests/sync';
import { adminFeature } from '@/functions/src/admin';
import { buildTestCompany } from '@/dev/seed/company';
import { setUpTestServer } from '@/tests/support/testServer';

const { changeRole, deactivateMember, reactivateMember, revokeSessions, updateCompany } =
  adminRequests;
const testServer = setUpTestServer();
let maya, grace, luis;

beforeEach(() => {
  ({ maya, grace, luis } = testServer.company.users);
});

const promoteGrace = () =>
  testServer.request(maya, changeRole, { user_id: grace.id, role: 'admin' });
const demoteUser = (actor, user) =>
  testServer.request(actor, changeRole, { user_id: user.id, role: 'member' });
const deactivateUser = (actor, user) =>
  testServer.request(actor, deactivateMember, {
    user_id: user.id,
    successor_id: testServer.company.users.dev.id,
  });
const deleteAccount = (user) => testServer.request(user, deleteOwnAccount, null);

test('every admin request is refused to a member', async () => {
  const names = adminFeature.requestHandlers
    .map(({ name }) => name)
    .filter((name) => name !== deleteOwnAccount.name);

  const errorCodes = await Promise.all(
    names.map((name) =>
      testServer.request(luis, adminRequests[name], {}).catch(({ code }) => code),
    ),
  );

  expect(errorCodes).toEqual(Object.keys(adminRequests).map(() => 'not_admin'));
});

test('a demoted admin is refused on the next request with the same sign-in', async () => {
  await promoteGrace();
  await testServer.request(grace, updateCompany, { name: 'Before' });

  await demoteUser(maya, grace);

  await expect(testServer.request(grace, updateCompany, { name: 'After' })).rejects.toMatchObject({
    code: 'not_admin',
  });
});

test('a deactivated user is refused on the next request with the same sign-in', async () => {
  await deactivateUser(maya, luis);

  await expect(testServer.request(luis, getServerTime, null)).rejects.toMatchObject({
    code: 'access_revoked',
  });
});

test('reactivation does not restore an earlier sign-in', async () => {
  await deactivateUser(maya, luis);

  await testServer.request(maya, reactivateMember, { user_id: luis.id });

  expect(await testServer.get('users', luis.id)).toMatchObject({ is_active: true });
  await expect(testServer.request(luis, getServerTime, null)).rejects.toMatchObject({
    code: 'access_revoked',
  });
});

test.each([
  ['revokeSessions', () => testServer.request(maya, revokeSessions, { user_id: luis.id })],
  ['deactivateMember', () => deactivateUser(maya, luis)],
])('%s deletes the devices that rings and pushes go to', async (_name, revokeAccess) => {
  testServer.company.seed.add('devices', { user_id: luis.id, platform: 'android', token: 'token' });
  await testServer.writeSeed();

  await revokeAccess();

  expect(await testServer.list('devices')).toEqual([]);
});

test('an admin cannot change a user of another organisation', async () => {
  const otherCompany = buildTestCompany();
  await testServer.writeSeed(otherCompany);

  await expect(
    testServer.request(maya, revokeSessions, { user_id: otherCompany.users.luis.id }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test.each([
  ['demoted', () => demoteUser(maya, maya)],
  ['deactivated', () => deactivateUser(maya, maya)],
  ['deleted', () => deleteAccount(maya)],
])('the last admin cannot be %s', async (_action, removeAdmin) => {
  await expect(removeAdmin()).rejects.toMatchObject({ code: 'last_admin' });
});

test.each([
  ['demote each other', () => [demoteUser(maya, grace), demoteUser(grace, maya)]],
  ['deactivate each other', () => [deactivateUser(maya, grace), deactivateUser(grace, maya)]],
  ['remove themselves', () => [demoteUser(maya, maya), deleteAccount(grace)]],
])('one admin remains when two %s concurrently', async (_action, sendRequests) => {
  await promoteGrace();

  await Promise.allSettled(sendRequests());

  const users = await testServer.list('users');
  expect(users.filter(({ role, is_active }) => role === 'admin' && is_active)).toHaveLength(1);
});
