import { ASSISTANT_FEATURE, isAssistantPaused } from '@/domain/assistant/assistantPolicy';
import { parseConsentKeyword } from '@/domain/consent';
import type { Conversation, FieldsOf } from '@/domain/documents';
import { SECOND_MS } from '@/domain/time';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { defineWriteHook } from '@/functions/src/core/writeHooks';
import { canAssistantText } from './assistantState';
import { replyToCustomer } from './replyToCustomer';

/** Texts that arrive within this delay of each other get one reply. */
const REPLY_DEBOUNCE_MS = 5 * SECOND_MS;

const startOnCustomerText = defineWriteHook(
  'messages',
  async ({ server, transaction }, { before, after }) => {
    if (before || after?.direction !== 'in') return;
    const conversation = await transaction.get('conversations', after.conversation_id);
    if (!conversation?.needs_reply || isAssistantPaused(conversation, transaction.nowMs)) return;
    if (!conversation.ai_active) {
      const keyword = parseConsentKeyword(after.body);
      // HELP has a fixed answer. An active assistant must reply, because HELP cancels its pending reply.
      if (keyword === 'help') return;
      // Starting would clear the handover, which a keyword does not resolve.
      if (keyword && conversation.handover_reason) return;
      if (!server.settings.assistant || !(await canAssistantText(transaction, conversation)))
        return;
      await transaction.update('conversations', conversation.id, {
        ai_active: true,
        handover_reason: null,
      });
    }
    scheduleReply(transaction, conversation);
  },
);

const resumeOnHandBack = defineWriteHook(
  'conversations',
  ({ transaction, actor }, { before, after }) => {
    if (actor && after?.ai_active && !before?.ai_active) scheduleReply(transaction, after);
  },
);

const stopOnLineSwitch = defineWriteHook(
  'phone_lines',
  async ({ transaction }, { before, after }) => {
    if (before?.ai_enabled && !after?.ai_enabled) {
      await stopAssistant(transaction, { line_id: before.id });
    }
  },
);

const stopOnFeatureRemoval = defineWriteHook(
  'organisations',
  async ({ transaction }, { before, after }) => {
    const [hadFeature, hasFeature] = [before, after].map((organisation) =>
      organisation?.paid_features.includes(ASSISTANT_FEATURE),
    );
    if (hadFeature && !hasFeature) await stopAssistant(transaction, {});
  },
);

const stopOnOptOutOrBlock = defineWriteHook(
  'phone_contacts',
  async ({ transaction }, { after }) => {
    if (after?.opted_out || after?.blocked)
      await stopAssistant(transaction, { number: after.number });
  },
);

export const assistantHooks = [
  startOnCustomerText,
  resumeOnHandBack,
  stopOnLineSwitch,
  stopOnFeatureRemoval,
  stopOnOptOutOrBlock,
];

function scheduleReply(transaction: ServerTransaction, conversation: Conversation): void {
  const { id, needs_reply, last_inbound_message_id } = conversation;
  if (!needs_reply || !last_inbound_message_id) return;
  const payload = { conversation_id: id, message_id: last_inbound_message_id };
  transaction.recordEffect(replyToCustomer, payload, REPLY_DEBOUNCE_MS);
}

async function stopAssistant(
  transaction: ServerTransaction,
  filters: Partial<FieldsOf<'conversations'>>,
): Promise<void> {
  for (const { id } of await transaction.find('conversations', { ...filters, ai_active: true })) {
    await transaction.update('conversations', id, { ai_active: false });
  }
}
