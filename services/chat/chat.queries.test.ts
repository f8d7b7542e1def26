import { randomUUID } from 'node:crypto';
import { buildTestCompany } from '@/dev/seed/company';
import { leaveChat, renameChat } from '@/domain/commands/chat/membership';
import { markChatRead, sendTeamMessage } from '@/domain/commands/chat/messages';
import type { Command } from '@/domain/commands/defineCommand';
import { DomainError } from '@/domain/errors';
import { executeCommand } from '@/domain/requests/sync';
import type { TestPhone } from '@/tests/support/TestPhone';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { chatListQuery, unreadChatCountQuery } from './chat.queries';
import { chatThreadQuery } from './thread.queries';

const chat_id = 'crew';
let phone: TestPhone;

beforeEach(async () => {
  const company = buildTestCompany();
  const { maya, luis } = company.users;
  company.seed.add('team_chats', { id: chat_id, member_ids: [maya.id, luis.id] });
  phone = await createTestPhone(company, maya);
});

/** Runs a command as Luis, and stores its documents on Maya's phone as a sync would. */
async function runAsTeammate({ name }: Command, input: object) {
  const { api } = phone.backend.connect(phone.company.users.luis.id);
  await api.send(executeCommand, { client_id: randomUUID(), name, input: { chat_id, ...input } });
  await phone.store.write(async (writer) => {
    await writer.storeServerDocuments('team_chats', phone.backend.list('team_chats'));
    await writer.storeServerDocuments('team_messages', phone.backend.list('team_messages'));
  });
}

async function sendOwnMessage(body: string) {
  await phone.outbox.enqueue(sendTeamMessage, { chat_id, body });
  await phone.outbox.flush();
}

const getThread = (limit = 50) => phone.runQuery(chatThreadQuery, { chatId: chat_id, limit });

test("the unread count leaves out the user's own messages and changes to the group", async () => {
  await runAsTeammate(sendTeamMessage, { body: 'One' });
  await runAsTeammate(renameChat, { name: 'Crew' });
  await sendOwnMessage('Two');

  expect(await phone.runQuery(chatListQuery)).toMatchObject([{ unreadCount: 1 }]);
});

test('a new message leaves the oldest message on the page', async () => {
  await sendOwnMessage('One');

  await sendOwnMessage('Two');

  expect((await getThread(1)).messages).toMatchObject([{ body: 'One' }, { body: 'Two' }]);
});

test('a message after the one that was seen stays unread', async () => {
  await runAsTeammate(sendTeamMessage, { body: 'One' });
  await runAsTeammate(sendTeamMessage, { body: 'Two' });

  await phone.outbox.enqueue(markChatRead, { chat_id, sequence: 1 });

  expect(await phone.runQuery(chatListQuery)).toMatchObject([{ unreadCount: 1 }]);
});

test('a chat with several unread messages counts once', async () => {
  await runAsTeammate(sendTeamMessage, { body: 'One' });
  await runAsTeammate(sendTeamMessage, { body: 'Two' });

  expect(await phone.runQuery(unreadChatCountQuery)).toBe(1);
});

test('a queued message stays below messages that reach the server first', async () => {
  phone.outbox.stop();
  await sendOwnMessage('Queued');

  await runAsTeammate(sendTeamMessage, { body: 'One' });
  await runAsTeammate(sendTeamMessage, { body: 'Two' });

  expect((await getThread()).messages.map(({ body }) => body)).toEqual(['One', 'Two', 'Queued']);
});

test('a refused message stays in the thread with its text and cause', async () => {
  phone.backend.interceptRequest = () => Promise.reject(new DomainError('rate_limited', 'Refused'));

  await sendOwnMessage('Do not lose this');

  expect((await getThread()).messages).toMatchObject([
    { body: 'Do not lose this', status: 'failed', errorCode: 'rate_limited' },
  ]);
});

test('a message counts the teammates who have read that far', async () => {
  await sendOwnMessage('Seen');
  await sendOwnMessage('Not seen');

  await runAsTeammate(markChatRead, { sequence: 1 });

  expect((await getThread()).messages).toMatchObject([{ readerCount: 1 }, { readerCount: 0 }]);
});

test('a page holds the newest messages from before the launch', async () => {
  for (const body of ['One', 'Two', 'Three']) await runAsTeammate(sendTeamMessage, { body });
  phone.clock.setOffsetMs(1000);
  await phone.restart();

  expect(await getThread(2)).toMatchObject({
    messages: [{ body: 'Two' }, { body: 'Three' }],
    hasMoreStored: true,
  });
});

test('a group that was left offline disappears at once', async () => {
  phone.backend.isReachable = false;

  await phone.outbox.enqueue(leaveChat, { chat_id });

  expect(await phone.runQuery(chatListQuery)).toEqual([]);
  expect(await getThread()).toBeNull();
});

test('the unread count reads only the unread part of the message index', async () => {
  const querySpy = jest.spyOn(phone.database, 'query');
  await phone.runQuery(chatListQuery);
  const [sql, parameters] = querySpy.mock.calls[0];

  const plan = await phone.database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  expect(JSON.stringify(plan)).toContain(
    'team_messages_by_chat_id_sequence (<expr>=? AND <expr>>?)',
  );
});
