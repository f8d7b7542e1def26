import { randomUUID } from 'node:crypto';
import { buildTestCompany } from '@/dev/seed/company';
import { getDirectChatId } from '@/domain/chat/chatAccess';
import type { Command } from '@/domain/commands/defineCommand';
import type { User } from '@/domain/documents';
import { executeCommand } from '@/domain/requests/sync';
import { InMemoryBackend } from '@/tests/support/InMemoryBackend';
import {
  addChatMembers,
  createGroupChat,
  leaveChat,
  renameChat,
  startDirectChat,
} from './membership';
import { deleteTeamMessage, markChatRead, sendTeamMessage } from './messages';

const company = buildTestCompany();
const documents = company.seed.takeDocuments();
const { maya: admin, grace, luis, dev } = company.users;
const chat_id = 'group_crew';
let backend: InMemoryBackend;

function runCommand(user: User, { name }: Command, input: object, clientId: string = randomUUID()) {
  return backend.connect(user.id).api.send(executeCommand, { client_id: clientId, name, input });
}

const getCrewChat = () => backend.list('team_chats')[0];

beforeEach(async () => {
  backend = new InMemoryBackend(company.organisation.id);
  backend.commit(documents);
  await runCommand(luis, createGroupChat, { name: 'Crew', user_ids: [grace.id] }, 'crew');
  await runCommand(luis, sendTeamMessage, { chat_id, body: 'Morning' }, 'greeting');
});

test.each([
  ['send a message', sendTeamMessage, { body: 'Hello' }],
  ['delete a message', deleteTeamMessage, { message_id: 'greeting' }],
  ['mark the chat read', markChatRead, { sequence: 1 }],
  ['rename the chat', renameChat, { name: 'Mine' }],
  ['add themselves', addChatMembers, { user_ids: [admin.id] }],
  ['leave the chat', leaveChat, {}],
])('an admin who is not a member cannot %s', async (_title, command, input) => {
  await expect(runCommand(admin, command, { chat_id, ...input })).rejects.toMatchObject({
    code: 'not_chat_member',
  });
});

test.each([
  ['a member', grace],
  ['an admin in the chat', admin],
])("%s cannot delete another's message", async (_title, user) => {
  await runCommand(luis, addChatMembers, { chat_id, user_ids: [admin.id] });

  await expect(
    runCommand(user, deleteTeamMessage, { chat_id, message_id: 'greeting' }),
  ).rejects.toMatchObject({ code: 'not_owner' });
});

test("deleting the last message also removes its text from the chat's preview", async () => {
  await runCommand(luis, deleteTeamMessage, { chat_id, message_id: 'greeting' });

  expect(backend.list('team_messages')).toEqual([]);
  expect(getCrewChat().last_message).toMatchObject({ content_type: 'deleted', body: '' });
});

test.each([
  ['blank', ' \n', 'invalid_input'],
  ['over 4,000 characters', 'a'.repeat(4001), 'too_long'],
])('a message that is %s is refused', async (_title, body, expectedCode) => {
  await expect(runCommand(luis, sendTeamMessage, { chat_id, body })).rejects.toMatchObject({
    code: expectedCode,
  });
});

test('a card can be shared without text', async () => {
  await runCommand(luis, sendTeamMessage, { chat_id, body: '', card_id: 'repipe' });

  expect(getCrewChat().last_message).toMatchObject({ content_type: 'card' });
});

test('two members who each start a direct chat get the same one', async () => {
  await runCommand(luis, startDirectChat, { user_id: dev.id });
  await runCommand(dev, startDirectChat, { user_id: luis.id });

  expect(backend.list('team_chats').filter(({ kind }) => kind === 'direct')).toHaveLength(1);
});

test('nobody can be added to a direct chat', async () => {
  await runCommand(luis, startDirectChat, { user_id: dev.id });
  const input = { chat_id: getDirectChatId(luis.id, dev.id), user_ids: [admin.id] };

  await expect(runCommand(luis, addChatMembers, input)).rejects.toMatchObject({
    code: 'not_group_chat',
  });
});

test('adding members skips those who are already in the group', async () => {
  await runCommand(luis, addChatMembers, { chat_id, user_ids: [grace.id, dev.id, dev.id] });

  expect(getCrewChat().member_ids).toEqual([luis.id, grace.id, dev.id]);
});

test('a deactivated user cannot be added', async () => {
  await backend.runTransaction((transaction) =>
    transaction.update('users', dev.id, { is_active: false }),
  );

  await expect(
    runCommand(luis, addChatMembers, { chat_id, user_ids: [dev.id] }),
  ).rejects.toMatchObject({
    code: 'user_inactive',
  });
});

test('a rename is recorded in the thread', async () => {
  await runCommand(grace, renameChat, { chat_id, name: ' Night crew ' });

  expect(backend.list('team_messages').at(-1)).toMatchObject({
    author_id: grace.id,
    event: { kind: 'renamed', name: 'Night crew' },
  });
});

test('a member who has left cannot send', async () => {
  await runCommand(grace, leaveChat, { chat_id });

  await expect(
    runCommand(grace, sendTeamMessage, { chat_id, body: 'Hello' }),
  ).rejects.toMatchObject({
    code: 'not_chat_member',
  });
});

test('a late read mark does not move the read position back', async () => {
  await runCommand(luis, sendTeamMessage, { chat_id, body: 'Second' });
  await runCommand(grace, markChatRead, { chat_id, sequence: 2 });

  await runCommand(grace, markChatRead, { chat_id, sequence: 1 });

  expect(getCrewChat().read_sequences[grace.id]).toBe(2);
});
