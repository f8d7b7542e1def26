import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { addVisit } from '@/dev/seed/sampleVisits';
import { changeOwnName } from '@/domain/commands/profile/changeOwnName';
import { deactivateMember, inviteMember, reactivateMember } from '@/domain/requests/admin';
import { deleteOwnAccount } from '@/domain/requests/profile';
import { getSalesStageId, seedCard } from '@/tests/support/boardFixtures';
import { setUpAdminServer } from './adminServer';

const { testServer, sendAsAdmin } = setUpAdminServer();
const INVITATION = { name: 'Sam Okafor', email: 'sam@birch.example', role: 'member', line_ids: [] };

async function createOtherCompany() {
  const company = buildTestCompany();
  await testServer.writeSeed(company);
  return company;
}

function addLuisTodo(fields = {}) {
  const { seed, users } = testServer.company;
  return seed.add('todos', {
    owner_id: users.dev.id,
    assignee_id: users.luis.id,
    text: 'Order parts',
    ...fields,
  });
}

async function replaceLuisWithGrace() {
  const { luis, grace } = testServer.company.users;
  await testServer.writeSeed();
  await sendAsAdmin(deactivateMember, { user_id: luis.id, successor_id: grace.id });
  await testServer.runEffects();
}

test('an invitation is mailed to the normalized address', async () => {
  await sendAsAdmin(inviteMember, { ...INVITATION, email: ' Sam@Birch.example ' });
  await testServer.runEffects();

  expect(testServer.standIns.mail.mails).toMatchObject([
    { to: 'sam@birch.example', subject: 'Join Juniper Plumbing & Heating on Porchline' },
  ]);
});

test('an address that is active in another organisation cannot be invited', async () => {
  const { email } = (await createOtherCompany()).users.luis;

  await expect(sendAsAdmin(inviteMember, { ...INVITATION, email })).rejects.toMatchObject({
    code: 'email_in_use',
  });
});

test('of two organisations that invite one address concurrently, one succeeds', async () => {
  const otherAdmin = (await createOtherCompany()).users.maya;

  const results = await Promise.allSettled([
    sendAsAdmin(inviteMember, INVITATION),
    testServer.request(otherAdmin, inviteMember, INVITATION),
  ]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a user who has since joined another organisation cannot be reactivated', async () => {
  const { id, email } = testServer.company.users.luis;
  await replaceLuisWithGrace();
  await testServer.request((await createOtherCompany()).users.maya, inviteMember, {
    ...INVITATION,
    email,
  });

  await expect(sendAsAdmin(reactivateMember, { user_id: id })).rejects.toMatchObject({
    code: 'email_in_use',
  });
});

test('deactivation reassigns scheduled visits, and not completed ones', async () => {
  const { seed, users } = testServer.company;
  const customer = addCustomer(seed, { name: 'Dana Whitfield' });
  addVisit(seed, customer, users.luis, { start: Date.now(), created_at: 1 });
  addVisit(seed, customer, users.luis, { start: Date.now(), status: 'completed' });

  await replaceLuisWithGrace();

  expect(await testServer.list('visits')).toMatchObject([
    { assignee_id: users.grace.id, owner_id: users.grace.id },
    { assignee_id: users.luis.id },
  ]);
});

test('deactivation reassigns more than one batch of open to-dos, and not done ones', async () => {
  const doneTodo = addLuisTodo({ done: true });
  for (let index = 0; index < 51; index += 1) addLuisTodo();

  await replaceLuisWithGrace();

  const todos = await testServer.list('todos');
  expect(todos.filter((todo) => todo.assignee_id !== testServer.company.users.grace.id)).toEqual([
    doneTodo,
  ]);
});

test('deactivation reassigns open cards, and not closed ones', async () => {
  const { company } = testServer;
  const { luis, grace } = company.users;
  seedCard(company, { owner_id: luis.id, created_at: 1 });
  seedCard(company, { owner_id: luis.id, stage_id: getSalesStageId(company, 'Won') });

  await replaceLuisWithGrace();

  expect(await testServer.list('cards')).toMatchObject([
    { owner_id: grace.id },
    { owner_id: luis.id },
  ]);
});

test('a user cannot be their own successor', async () => {
  const { id } = testServer.company.users.luis;

  await expect(
    sendAsAdmin(deactivateMember, { user_id: id, successor_id: id }),
  ).rejects.toMatchObject({ code: 'user_inactive' });
});

test('deleting an account removes its name and address', async () => {
  const { luis } = testServer.company.users;

  await testServer.request(luis, deleteOwnAccount, null);

  expect(await testServer.get('users', luis.id)).toMatchObject({
    name: 'Ex-teammate',
    email: '',
    is_active: false,
  });
});

test('a deleted account’s open work goes to an admin', async () => {
  const { luis, maya } = testServer.company.users;
  addLuisTodo();
  await testServer.writeSeed();

  await testServer.request(luis, deleteOwnAccount, null);
  await testServer.runEffects();

  expect(await testServer.list('todos')).toMatchObject([{ assignee_id: maya.id }]);
});

test('changeOwnName changes only the name', async () => {
  const { luis } = testServer.company.users;

  await testServer.execute(luis, changeOwnName, { name: ' Luis O. ', role: 'admin' });

  expect(await testServer.get('users', luis.id)).toMatchObject({ name: 'Luis O.', role: 'member' });
});
