import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import type { Conversation, Message } from '@/domain/documents';
import { idSchema } from '@/domain/fields';
import { compareMessages } from '@/domain/texting/compareMessages';
import { SECOND_MS } from '@/domain/time';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { getDocument, queryDocuments } from '@/functions/src/core/documentReads';
import { defineEffect } from '@/functions/src/core/effects';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import { applyAnswer, getReplyId } from './applyAnswer';
import { HISTORY_DURATION_MS, canAssistantText, getAssistantState } from './assistantState';
import { EndpointBusyError, requestJsonCompletion } from './chatCompletions';
import { handOverConversation } from './handOver';
import { answerSchema, buildPrompt, type AssistantAnswer } from './prompt';

export const MAX_DAILY_REPLY_COUNT = 10;
const MAX_HISTORY_MESSAGE_COUNT = 24;
const MAX_BUSY_RETRY_COUNT = 2;
const BUSY_RETRY_DELAY_MS = 5 * SECOND_MS;

const payloadSchema = z.object({
  conversation_id: idSchema,
  /** The customer's text to answer. A later text cancels this effect and has its own. */
  message_id: idSchema,
  retry_count: z.int().default(0),
});

export const replyToCustomer = defineEffect({
  name: 'replyToCustomer',
  payload: payloadSchema,
  async run({ server, orgId, attemptCount }, payload): Promise<void> {
    const conversation = await runSystemTransaction(server, orgId, async (transaction) => {
      const unanswered = await findUnansweredConversation(transaction, payload);
      if (!unanswered) return null;
      const { reply_count } = await getAssistantState(transaction, unanswered.id);
      const isAtLimit = reply_count >= MAX_DAILY_REPLY_COUNT;
      // After a crashed attempt, the customer has waited long enough to need a person.
      if (!isAtLimit && attemptCount === 1) return unanswered;
      await handOverConversation(transaction, unanswered, isAtLimit ? 'reply_limit' : 'no_answer');
      return null;
    });
    if (!conversation) return;

    const answer = await generateAnswer(server, conversation).catch((error) => {
      logger.warn(`The assistant has no valid answer to message ${payload.message_id}`, error);
      return error instanceof EndpointBusyError ? 'busy' : 'failed';
    });

    await runSystemTransaction(server, orgId, async (transaction) => {
      // A reply, a take-over or a newer text during generation discards the answer.
      const unanswered = await findUnansweredConversation(transaction, payload);
      if (!unanswered) return;
      if (typeof answer === 'object') {
        await applyAnswer(transaction, unanswered, answer);
      } else if (answer === 'busy' && payload.retry_count < MAX_BUSY_RETRY_COUNT) {
        const retryPayload = { ...payload, retry_count: payload.retry_count + 1 };
        transaction.recordEffect(replyToCustomer, retryPayload, BUSY_RETRY_DELAY_MS);
      } else {
        await handOverConversation(transaction, unanswered, 'no_answer');
      }
    });
  },
});

/** Returns the conversation if the assistant still owes an answer to `message_id`. */
async function findUnansweredConversation(
  transaction: ServerTransaction,
  { conversation_id, message_id }: z.output<typeof payloadSchema>,
): Promise<Conversation | null> {
  const conversation = await transaction.get('conversations', conversation_id);
  const isUnanswered =
    conversation?.ai_active &&
    conversation.needs_reply &&
    conversation.last_inbound_message_id === message_id &&
    !(await transaction.get('messages', getReplyId(conversation)));
  return isUnanswered && (await canAssistantText(transaction, conversation)) ? conversation : null;
}

async function generateAnswer(
  server: Server,
  conversation: Conversation,
): Promise<AssistantAnswer> {
  const [organisation, line, history] = await Promise.all([
    getDocument(server, 'organisations', conversation.org_id),
    getDocument(server, 'phone_lines', conversation.line_id),
    listRecentMessages(server, conversation),
  ]);
  if (!server.settings.assistant || !organisation || !line) {
    throw new Error(`The assistant is not configured for line ${conversation.line_id}`);
  }
  const prompt = buildPrompt({ organisation, line, history, nowMs: server.getNowMs() });
  return requestJsonCompletion(server.settings.assistant, prompt, answerSchema);
}

async function listRecentMessages(server: Server, conversation: Conversation): Promise<Message[]> {
  const messages = await queryDocuments(server, 'messages', (query) =>
    query
      .where('org_id', '==', conversation.org_id)
      .where('line_id', '==', conversation.line_id)
      .where('conversation_id', '==', conversation.id)
      .where('created_at', '>', server.getNowMs() - HISTORY_DURATION_MS)
      .orderBy('created_at', 'desc')
      .limit(MAX_HISTORY_MESSAGE_COUNT),
  );
  return messages.filter(({ status }) => status !== 'failed').sort(compareMessages);
}
