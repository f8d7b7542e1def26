import { ASSISTANT_FEATURE } from '@/domain/assistant/assistantPolicy';
import {
  changeLineMembers,
  setLineAssistant,
  updateCompany,
  updateLine,
} from '@/domain/requests/admin';
import { setUpAdminServer } from './adminServer';

const { testServer, sendAsAdmin } = setUpAdminServer();

const changeMainLine = (request, input) =>
  sendAsAdmin(request, { line_id: testServer.company.lines.main.id, ...input });
const getMainLine = () => testServer.get('phone_lines', testServer.company.lines.main.id);
const grantAssistant = () =>
  testServer.patch('organisations', testServer.company.organisation.id, {
    paid_features: [ASSISTANT_FEATURE],
  });

test('updateLine leaves the fields that it does not name', async () => {
  await changeMainLine(updateLine, { missed_call_text: 'Sorry we missed you' });

  await changeMainLine(updateLine, { label: 'Office' });

  expect(await getMainLine()).toMatchObject({
    label: 'Office',
    missed_call_text: 'Sorry we missed you',
  });
});

test.each([
  [
    'a foreign fallback number',
    () => ({ fallback_number: '+442079460958' }),
    'destination_foreign',
  ],
  [
    'the line as its own fallback',
    ({ lines }) => ({ fallback_number: lines.main.number }),
    'fallback_own_line',
  ],
  [
    'an on-call user who is not a member',
    ({ users }) => ({ on_call_user_ids: [users.luis.id] }),
    'on_call_not_assigned',
  ],
  [
    'hours that close before they open',
    () => ({ business_hours: [{ weekday: 1, open_minute: 600, close_minute: 540 }] }),
    'invalid_input',
  ],
])('updateLine refuses %s', async (_title, buildChanges, expectedCode) => {
  await expect(changeMainLine(updateLine, buildChanges(testServer.company))).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('a member who is removed from a line is no longer on call', async () => {
  const { grace } = testServer.company.users;
  await changeMainLine(updateLine, { on_call_user_ids: [grace.id] });

  await changeMainLine(changeLineMembers, { removed_user_ids: [grace.id] });

  expect(await getMainLine()).toMatchObject({ on_call_user_ids: [] });
});

test('the assistant needs the paid feature', async () => {
  await expect(
    changeMainLine(setLineAssistant, { is_enabled: true, has_consent: true }),
  ).rejects.toMatchObject({ code: 'assistant_not_in_plan' });
});

test('the assistant needs the admin’s consent', async () => {
  await grantAssistant();

  await expect(changeMainLine(setLineAssistant, { is_enabled: true })).rejects.toMatchObject({
    code: 'assistant_consent_required',
  });
});

test('turning the assistant on records who consented', async () => {
  await grantAssistant();

  await changeMainLine(setLineAssistant, { is_enabled: true, has_consent: true });

  expect(await getMainLine()).toMatchObject({
    ai_enabled: true,
    ai_consent: { user_id: testServer.company.users.maya.id },
  });
});

test('updateLine changes neither the number nor the assistant’s switch', async () => {
  await changeMainLine(updateLine, { number: '+13035550142', ai_enabled: true });

  expect(await getMainLine()).toMatchObject({
    number: testServer.company.lines.main.number,
    ai_enabled: false,
  });
});

test('updateCompany does not change paid features', async () => {
  await sendAsAdmin(updateCompany, { paid_features: [ASSISTANT_FEATURE] });

  expect(await testServer.list('organisations')).toMatchObject([{ paid_features: [] }]);
});

test.each(['America/Austin', 'EST'])('updateCompany refuses the timezone %s', async (timezone) => {
  await expect(sendAsAdmin(updateCompany, { timezone })).rejects.toMatchObject({
    code: 'invalid_timezone',
  });
});
