import { buildTestCompany } from '@/dev/seed/company';
import { getServerTime } from '@/domain/requests/sync';
import { runOperatorScript } from '@/e2e/support/runOperatorScript';
import { headObject, putObject } from '@/functions/src/storage/objectStorage';
import { parseCommandLine } from '@/scripts/organisation/commandLine';
import { FUNCTIONS_TEST_PROJECT_ID, setUpTestServer } from '@/tests/support/testServer';

const testServer = setUpTestServer();
const CREATE_OPTIONS = {
  name: 'Birch Electric',
  'admin-name': 'Nora Birch',
  'admin-email': 'nora@birch.example',
  timezone: 'america/chicago',
  country: 'us',
  currency: 'usd',
};

async function runCommand(name: string, options = {}) {
  const args = Object.entries({ project: FUNCTIONS_TEST_PROJECT_ID, ...options }).map(
    ([option, value]) => `--${option}=${value}`,
  );
  return parseCommandLine([name, ...args]).runCommand(testServer.server);
}

function deleteCompany(confirm = testServer.company.organisation.name) {
  return runCommand('delete', { org: testServer.company.organisation.id, confirm });
}

test('the script runs with settings.example.json, which has no real APNs key', async () => {
  const output = await runOperatorScript('list', {
    project: FUNCTIONS_TEST_PROJECT_ID,
    settings: 'settings.example.json',
  });

  expect(output).toContain(testServer.company.organisation.id);
});

test('create stores the canonical timezone, country and currency', async () => {
  const [, orgId] = (await runCommand('create', CREATE_OPTIONS)).match(/Organisation id: (\S+)/);

  expect(await testServer.get('organisations', orgId)).toMatchObject({
    timezone: 'America/Chicago',
    country: 'US',
    currency: 'USD',
  });
});

test.each([
  ['timezone', 'Central'],
  ['country', 'UK'],
  ['currency', '$'],
  ['admin-email', 'nora'],
])('create names an invalid --%s', async (option, value) => {
  await expect(runCommand('create', { ...CREATE_OPTIONS, [option]: value })).rejects.toThrow(
    option,
  );
});

test('attach-number refuses another organisation’s number in any spelling', async () => {
  const otherCompany = buildTestCompany();
  otherCompany.lines.main.number = '+13035550142';
  await testServer.writeSeed(otherCompany);

  await expect(
    runCommand('attach-number', {
      org: testServer.company.organisation.id,
      number: '(303) 555-0142',
    }),
  ).rejects.toThrow('already attached');
});

test('removing the paid feature turns the assistant off on every line', async () => {
  const { organisation, lines } = testServer.company;
  await testServer.patch('phone_lines', lines.main.id, { ai_enabled: true });

  await runCommand('set-features', { org: organisation.id, features: 'none' });

  expect(await testServer.get('phone_lines', lines.main.id)).toMatchObject({ ai_enabled: false });
});

test('list shows a feature that set-features granted', async () => {
  await runCommand('set-features', {
    org: testServer.company.organisation.id,
    features: 'ai_assistant',
  });

  expect(await runCommand('list')).toContain('Paid features: ai_assistant');
});

test('delete with a wrong name revokes nobody', async () => {
  await expect(deleteCompany('Juniper')).rejects.toThrow('--confirm');

  await expect(
    testServer.request(testServer.company.users.luis, getServerTime, null),
  ).resolves.toEqual(expect.any(Number));
});

test('delete leaves only other organisations’ documents', async () => {
  const { firestore } = testServer.server;
  const otherCompany = buildTestCompany();
  await testServer.writeSeed(otherCompany);
  await firestore.doc('uploads/private').set({ org_id: testServer.company.organisation.id });

  await deleteCompany();

  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.get()),
  );
  const orgIds = snapshots.flatMap(({ docs }) => docs.map((snapshot) => snapshot.get('org_id')));
  expect(new Set(orgIds)).toEqual(new Set([otherCompany.organisation.id]));
});

test('delete removes the organisation’s stored files', async () => {
  const { storage } = testServer.server.settings;
  const key = `${testServer.company.organisation.id}/photo`;
  await putObject(storage, key, Buffer.from('bytes'), 'image/jpeg');

  await deleteCompany();

  expect(await headObject(storage, key)).toBeNull();
});
