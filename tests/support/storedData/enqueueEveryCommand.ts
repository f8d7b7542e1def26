import { getDirectChatId, getGroupChatId } from '@/domain/chat/chatAccess';
import type { Attachment } from '@/domain/collections/media';
import { getConversationId } from '@/domain/collections/texting';
import { getCommand } from '@/domain/commands/registry';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { TestPhone } from '@/tests/support/TestPhone';
import { CUSTOMER_NUMBER } from './populateServer';

/** Queues each command on the documents of `populateServer`. `attachment` is already uploaded. */
export async function enqueueEveryCommand({ outbox, company }: TestPhone, attachment: Attachment) {
  const enqueueCommand = (name: string, input: object) => outbox.enqueue(getCommand(name), input);
  await enqueueTextingCommands(enqueueCommand, company);
  await enqueueCallCommands(enqueueCommand, company);
  await enqueueBoardCommands(enqueueCommand, company);
  await enqueueTodoCommands(enqueueCommand, company);
  await enqueueVisitCommands(enqueueCommand, company);
  await enqueueChatCommands(enqueueCommand, company);
  await enqueueCommand('addFile', { card_id: 'card', attachment });
  await enqueueCommand('deleteFile', { file_id: attachment.id });
  await enqueueCommand('createCustomer', { customer_id: 'renee', name: 'Renée Dubois' });
  await enqueueCommand('updateCustomer', { customer_id: 'renee', phones: ['+13035550153'] });
  await enqueueCommand('setNumbersBlocked', { numbers: ['+13035550164'], is_blocked: true });
  await enqueueCommand('setReviewHandled', { review_id: 'review', handled: true });
  await enqueueCommand('markNotificationsRead', { seen_at: Date.now() });
  await enqueueCommand('updatePreferences', { appearance: 'dark' });
  await enqueueCommand('changeOwnName', { name: 'Maya Torres-Reyes' });
}

async function enqueueTextingCommands(enqueueCommand, { lines }) {
  const conversation_id = getConversationId(lines.main.id, CUSTOMER_NUMBER);
  const readInput = { conversation_id, last_read_message_id: 'in_SM1' };
  await enqueueCommand('markConversationRead', readInput);
  await enqueueCommand('markConversationUnread', { conversation_id });
  await enqueueCommand('markNoReplyNeeded', readInput);
  await enqueueCommand('handBackConversation', { conversation_id });
  await enqueueCommand('takeOverConversation', { conversation_id });
  await enqueueCommand('dismissFailedMessage', { message_id: 'failed-text' });
  await enqueueCommand('retryMessage', { message_id: 'failed-text' });
  await enqueueCommand('sendMessage', {
    line_id: lines.main.id,
    number: CUSTOMER_NUMBER,
    body: 'Pending text',
  });
  await enqueueCommand('saveReply', { reply_id: 'thanks', title: 'Thanks', body: 'Thank you!' });
  await enqueueCommand('deleteReply', { reply_id: 'thanks' });
}

async function enqueueCallCommands(enqueueCommand, { lines }) {
  await enqueueCommand('addCallNote', { call_id: 'missed-call', note: 'Asked about the invoice' });
  await enqueueCommand('markCallReturned', { call_id: 'missed-call' });
  await enqueueCommand('recordFailedCall', {
    call_id: 'failed-call',
    line_id: lines.main.id,
    number: CUSTOMER_NUMBER,
    direction: 'out',
    started_at: Date.now(),
  });
}

async function enqueueBoardCommands(enqueueCommand, { sales }) {
  const wonStage = sales.stages.find(({ kind }) => kind === 'won');
  const card_id = await enqueueCommand('createLead', {
    board_id: sales.board.id,
    name: 'Priya Nair',
  });
  await enqueueCommand('updateCard', { card_id, title: 'Repipe', value_cents: 285_000 });
  const move_id = await enqueueCommand('moveCard', { card_id, stage_id: wonStage.id });
  await enqueueCommand('startOnboarding', { card_id });
  await enqueueCommand('undoCardMove', { move_id });
  const note_id = await enqueueCommand('addNote', { card_id, body: '@Luis bring a drain pan' });
  await enqueueCommand('deleteNote', { note_id });
  await enqueueCommand('deleteCard', { card_id });
}

async function enqueueTodoCommands(enqueueCommand, { users }) {
  const todo_id = await enqueueCommand('createTodo', {
    text: 'Permit',
    assignee_id: users.luis.id,
  });
  await enqueueCommand('updateTodo', { todo_id, text: 'Collect the permit', due: '2027-03-01' });
  await enqueueCommand('setTodoDone', { todo_id, done: true });
  await enqueueCommand('deleteTodo', { todo_id });
}

async function enqueueVisitCommands(enqueueCommand, { users: { maya, luis } }) {
  const visit_id = 'booked-visit';
  const firstStart = Date.now() + DAY_MS;
  const start = firstStart + HOUR_MS;
  await enqueueCommand('bookVisit', {
    visit_id,
    customer_id: 'dana',
    assignee_id: maya.id,
    location: { address: '2214 Larkmoor Ln, Austin, TX', lat: 30.25, lng: -97.77 },
    start: firstStart,
    duration_min: 60,
  });
  await enqueueCommand('editVisit', { visit_id, title: 'Fit the valve' });
  await enqueueCommand('rescheduleVisit', { visit_id, expected_start: firstStart, start });
  await enqueueCommand('reassignVisit', {
    visit_id,
    expected_assignee_id: maya.id,
    assignee_id: luis.id,
  });
  await enqueueCommand('recordOutcome', {
    visit_id,
    expected: { status: 'scheduled', outcome: null, start },
    outcome: 'won',
  });
  await enqueueCommand('requestReview', { visit_id });
  await enqueueCommand('removeOutcome', { visit_id, expected_outcome: 'won' });
  await enqueueCommand('cancelVisit', { visit_id, expected_start: start, reason: 'Booked twice' });
  await enqueueCommand('deleteVisit', { visit_id });
}

async function enqueueChatCommands(enqueueCommand, { users: { maya, luis, grace } }) {
  await enqueueCommand('markChatRead', { chat_id: getDirectChatId(maya.id, luis.id), sequence: 1 });
  await enqueueCommand('startDirectChat', { user_id: grace.id });
  const chat_id = getGroupChatId(
    await enqueueCommand('createGroupChat', { name: 'Crew', user_ids: [luis.id] }),
  );
  await enqueueCommand('renameChat', { chat_id, name: 'Service crew' });
  await enqueueCommand('addChatMembers', { chat_id, user_ids: [grace.id] });
  const message_id = await enqueueCommand('sendTeamMessage', { chat_id, body: 'Welcome' });
  await enqueueCommand('deleteTeamMessage', { chat_id, message_id });
  await enqueueCommand('leaveChat', { chat_id });
}
