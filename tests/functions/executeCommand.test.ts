import { buildTestCompany } from '@/dev/seed/company';
import { updatePreferences } from '@/domain/commands/profile/updatePreferences';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { getServerTime } from '@/domain/requests/sync';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();

test('a repeated client_id does not run the command again', async () => {
  const { luis } = backend.company.users;
  await backend.execute(luis, updatePreferences, { appearance: 'dark' }, 'first');
  await backend.execute(luis, updatePreferences, { appearance: 'light' }, 'second');

  await backend.execute(luis, updatePreferences, { appearance: 'dark' }, 'first');

  expect(await backend.get('preferences', luis.id)).toMatchObject({
    appearance: 'light',
    version: 2,
  });
});

test('a repeated client_id returns the written documents again', async () => {
  const { luis } = backend.company.users;
  await backend.execute(luis, updatePreferences, { appearance: 'dark' }, 'first');

  const results = await backend.execute(luis, updatePreferences, { appearance: 'dark' }, 'first');

  expect(results).toMatchObject([
    { collection: 'preferences', document: { appearance: 'dark', version: 1 } },
  ]);
});

test("another organisation's id is refused", async () => {
  const otherCompany = buildTestCompany();
  await backend.writeSeed(otherCompany);
  const input = { line_id: otherCompany.lines.main.id, number: '+13035550142', body: 'Hello' };

  await expect(
    backend.execute(backend.company.users.maya, sendMessage, input),
  ).rejects.toMatchObject({ code: 'line_not_assigned' });
});

test('invalid input is refused with the name of the field', async () => {
  await expect(
    backend.execute(backend.company.users.luis, updatePreferences, { appearance: 'sepia' }),
  ).rejects.toThrow('appearance');
});

test('a request without a token is refused as expired', async () => {
  await expect(backend.request(null, getServerTime, null)).rejects.toMatchObject({
    code: 'session_expired',
  });
});

test.each([
  ['a deactivated user', { is_active: false }],
  ['a revoked sign-in', { sessions_valid_after: Date.UTC(2999, 0) }],
])('%s is refused with the token already held', async (_title, changes) => {
  const { luis } = backend.company.users;
  await backend.patch('users', luis.id, changes);

  await expect(backend.request(luis, getServerTime, null)).rejects.toMatchObject({
    code: 'access_revoked',
  });
});
