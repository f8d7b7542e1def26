import { createTextingPhone } from '@/tests/support/textingPhone';
import {
  handBackConversation,
  markConversationRead,
  markConversationUnread,
  markNoReplyNeeded,
  takeOverConversation,
} from './conversationCommands';

async function runCommand(command, conversationFields, input = {}) {
  const { phone, conversation } = await createTextingPhone(conversationFields);
  phone.backend.isReachable = false;
  await phone.outbox.enqueue(command, { conversation_id: conversation.id, ...input });
  const [result] = await phone.list('conversations');
  return result;
}

test('reading the latest text clears the unread count', async () => {
  const input = { last_read_message_id: 'question' };

  expect((await runCommand(markConversationRead, { unread_count: 2 }, input)).unread_count).toBe(0);
});

test('a read receipt for an earlier text leaves a newer text unread', async () => {
  const input = { last_read_message_id: 'earlier' };

  expect((await runCommand(markConversationRead, { unread_count: 2 }, input)).unread_count).toBe(2);
});

test('a read conversation can be marked as unread', async () => {
  expect((await runCommand(markConversationUnread, { unread_count: 0 })).unread_count).toBe(1);
});

test('a conversation can leave Needs reply without a reply', async () => {
  const input = { last_read_message_id: 'question' };

  expect((await runCommand(markNoReplyNeeded, { needs_reply: true }, input)).needs_reply).toBe(
    false,
  );
});

test('taking over clears ai_active while offline', async () => {
  expect((await runCommand(takeOverConversation, { ai_active: true })).ai_active).toBe(false);
});

test('handing back is refused on a line without the assistant', async () => {
  await expect(runCommand(handBackConversation, {})).rejects.toMatchObject({
    code: 'assistant_off',
  });
});
