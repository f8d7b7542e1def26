import { randomUUID } from 'node:crypto';
import { addCustomer } from '@/dev/seed/company';
import { ASSISTANT_FEATURE } from '@/domain/assistant/assistantPolicy';
import { getDirectChatId } from '@/domain/chat/chatAccess';
import { getConversationId } from '@/domain/collections/texting';
import { addNote } from '@/domain/commands/board/addNote';
import { createLead } from '@/domain/commands/board/createLead';
import { startDirectChat } from '@/domain/commands/chat/membership';
import { sendTeamMessage } from '@/domain/commands/chat/messages';
import { addFile } from '@/domain/commands/files/addFile';
import { updatePreferences } from '@/domain/commands/profile/updatePreferences';
import { requestReview } from '@/domain/commands/reviews/requestReview';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { createTodo } from '@/domain/commands/todos/createTodo';
import { requestSignInCode } from '@/domain/requests/auth';
import { startOutgoingCall } from '@/domain/requests/calls';
import { getAssistantState, setAssistantState } from '@/functions/src/assistant/assistantState';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { receiveText } from '@/functions/src/texting/receiveText';
import { PDF_BYTES } from '@/tests/support/media/mediaFixtures';
import { uploadFile } from '@/tests/support/media/uploads';
import type { TestServer } from '@/tests/support/testServer';

export const CUSTOMER_NUMBER = '+13035550142';

/** Leaves at least one document in every collection, the private ones included. */
export async function populateServer(backend: TestServer) {
  addSeedDocuments(backend);
  await backend.writeSeed();
  const { organisation, lines } = backend.company;
  await backend.patch('organisations', organisation.id, { paid_features: [ASSISTANT_FEATURE] });
  await backend.patch('phone_lines', lines.main.id, { ai_enabled: true });
  await runTeamActivity(backend);
  await runCustomerActivity(backend);
}

function addSeedDocuments({ company }: TestServer) {
  const { seed, users, lines } = company;
  const userId = users.maya.id;
  addCustomer(seed, { id: 'dana', name: 'Dana Whitfield', phone: CUSTOMER_NUMBER });
  seed.add('devices', { user_id: userId, platform: 'android', token: 'device-token' });
  seed.add('reviews', { id: 'review', customer_id: 'dana', rating: 5, text: 'Quick and tidy.' });
  seed.add('calls', {
    id: 'missed-call',
    line_id: lines.service.id,
    customer_id: 'dana',
    number: CUSTOMER_NUMBER,
    direction: 'in',
    status: 'missed',
    started_at: Date.now(),
  });
  seed.add('visits', {
    id: 'won-visit',
    owner_id: userId,
    assignee_id: userId,
    customer_id: 'dana',
    address: '2214 Larkmoor Ln, Austin, TX',
    start: Date.now(),
    duration_min: 60,
    status: 'completed',
    outcome: 'won',
  });
}

async function runTeamActivity(backend: TestServer) {
  const {
    users: { maya, luis },
    sales,
  } = backend.company;
  const attachment = await uploadFile(backend, maya, PDF_BYTES, 'application/pdf');
  await backend.request(null, requestSignInCode, { email: luis.email });
  await backend.execute(maya, updatePreferences, { appearance: 'light' });
  await backend.execute(
    maya,
    createLead,
    { board_id: sales.board.id, name: 'Omar Haddad' },
    'card',
  );
  await backend.execute(maya, addFile, { card_id: 'card', attachment });
  await backend.execute(luis, addNote, { card_id: 'card', body: '@Maya copper or PEX?' });
  await backend.execute(luis, createTodo, { text: 'Order the valve', assignee_id: maya.id });
  await backend.execute(luis, startDirectChat, { user_id: maya.id });
  await backend.execute(luis, sendTeamMessage, {
    chat_id: getDirectChatId(maya.id, luis.id),
    body: 'Running late',
  });
}

/** Ends with a review request that is still queued for the carrier. */
async function runCustomerActivity(backend: TestServer) {
  const { server, company } = backend;
  const { maya } = company.users;
  const line = company.lines.main;
  const recipient = { line_id: line.id, number: CUSTOMER_NUMBER };
  const attachments = [await uploadFile(backend, maya, PDF_BYTES, 'application/pdf')];
  await backend.request(maya, startOutgoingCall, { ...recipient, call_id: randomUUID() });
  await backend.execute(maya, sendMessage, { ...recipient, body: 'Your quote', attachments });
  await backend.runEffects();
  await runSystemTransaction(server, line.org_id, async (transaction) => {
    const conversationId = getConversationId(line.id, CUSTOMER_NUMBER);
    const media = [
      { url: `${server.settings.carrier.baseUrl}/expired`, contentType: 'image/jpeg' },
    ];
    await receiveText(transaction, line, {
      sid: 'SM1',
      from: CUSTOMER_NUMBER,
      body: 'Gracias 👍',
      media,
    });
    await transaction.create('messages', 'failed-text', {
      conversation_id: conversationId,
      line_id: line.id,
      client_id: 'failed-text',
      direction: 'out',
      author: 'user',
      user_id: maya.id,
      body: 'Any questions?',
      status: 'failed',
      error_code: 'text_unreachable',
    });
    setAssistantState(
      transaction,
      conversationId,
      await getAssistantState(transaction, conversationId),
    );
  });
  // The copy's source URL does not outlive this process, so no test may run its effect.
  const copyEffects = await server.firestore
    .collection('effects')
    .where('name', '==', 'copyInboundMedia')
    .get();
  for (const { ref } of copyEffects.docs) await ref.delete();
  await backend.execute(maya, requestReview, { visit_id: 'won-visit' });
}
