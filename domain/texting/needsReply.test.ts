import { ASSISTANT_FEATURE } from '@/domain/assistant/assistantPolicy';
import {
  handBackConversation,
  takeOverConversation,
} from '@/domain/commands/texting/conversationCommands';
import { retryMessage } from '@/domain/commands/texting/retryMessage';
import { createTextingPhone } from '@/tests/support/textingPhone';

const HANDOVER_FIELDS = { needs_reply: true, handover_reason: 'emergency' };
const TEXTS = [
  { id: 'question', body: 'When can you come?' },
  { id: 'reply', body: 'At three', sender: { id: 'luis' }, status: 'failed' },
  { id: 'emergency', body: 'I smell gas' },
];

describe('after a handover', () => {
  let phone, conversation, sendText, listConversations;
  beforeEach(async () => {
    const fields = { ...HANDOVER_FIELDS, texts: TEXTS };
    ({ phone, conversation, sendText, listConversations } = await createTextingPhone(fields));
  });

  test('a reply to the latest text resolves it', async () => {
    await sendText('Go outside', { last_read_message_id: 'emergency' });

    expect(await listConversations()).toMatchObject([
      { needs_reply: false, handover_reason: null },
    ]);
  });

  test('a reply to an earlier text leaves it open', async () => {
    await sendText('See you at 3', { last_read_message_id: 'question' });

    expect(await listConversations()).toMatchObject([HANDOVER_FIELDS]);
  });

  test('a text from a phone that had none of the customer’s texts leaves it open', async () => {
    await sendText('See you at 3', { last_read_message_id: null });

    expect(await listConversations()).toMatchObject([HANDOVER_FIELDS]);
  });

  test('retrying an earlier reply leaves it open', async () => {
    await phone.outbox.enqueue(retryMessage, { message_id: 'reply' });

    expect(await listConversations()).toMatchObject([HANDOVER_FIELDS]);
  });

  test('a late take-over leaves it open', async () => {
    await phone.outbox.enqueue(takeOverConversation, { conversation_id: conversation.id });

    expect(await listConversations()).toMatchObject([HANDOVER_FIELDS]);
  });

  test('a hand back from before the latest text is ignored', async () => {
    const { seed, organisation, lines } = phone.company;
    seed.add('organisations', { ...organisation, version: 2, paid_features: [ASSISTANT_FEATURE] });
    seed.add('phone_lines', { ...lines.main, version: 2, ai_enabled: true });
    await phone.storeSeed();

    const input = { conversation_id: conversation.id, last_read_message_id: 'question' };
    await phone.outbox.enqueue(handBackConversation, input);

    expect(await listConversations()).toMatchObject([{ ...HANDOVER_FIELDS, ai_active: false }]);
  });
});

test('a reply to an earlier text still stops the assistant', async () => {
  const fields = { ai_active: true, texts: TEXTS };
  const { sendText, listConversations } = await createTextingPhone(fields);

  await sendText('See you at 3', { last_read_message_id: 'question' });

  expect(await listConversations()).toMatchObject([{ ai_active: false }]);
});
