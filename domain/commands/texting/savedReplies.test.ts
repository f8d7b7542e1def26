import { buildTestCompany } from '@/dev/seed/company';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { deleteReply, saveReply } from './savedReplies';

const REPLIES = [
  { id: 'late', title: 'Late', body: 'Running late' },
  { id: 'thanks', title: 'Thanks', body: 'Thank you' },
];
const EDITED_REPLY = { reply_id: 'late', title: 'Late', body: 'Ten minutes late' };

async function runCommand(login, command, input) {
  const company = buildTestCompany();
  company.organisation.saved_replies = REPLIES;
  const phone = await createTestPhone(company, company.users[login]);
  await phone.outbox.enqueue(command, input);
  const [organisation] = await phone.list('organisations');
  return organisation.saved_replies.map(({ body }) => body);
}

test('an edited saved reply keeps its position', async () => {
  expect(await runCommand('maya', saveReply, EDITED_REPLY)).toEqual([
    'Ten minutes late',
    'Thank you',
  ]);
});

test('deleting a saved reply keeps the others', async () => {
  expect(await runCommand('maya', deleteReply, { reply_id: 'late' })).toEqual(['Thank you']);
});

test('a member cannot change saved replies', async () => {
  await expect(runCommand('luis', saveReply, EDITED_REPLY)).rejects.toMatchObject({
    code: 'not_admin',
  });
});
