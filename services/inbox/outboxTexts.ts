import { getConversationId } from '@/domain/collections/texting';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { listCommandEntries, type CommandEntry } from '@/services/outbox/outboxEntries';
import type { StoreReader } from '@/services/store/StoreReader';

export interface OutboxText extends CommandEntry<typeof sendMessage.input> {
  conversationId: string;
}

/** Returns the texts that the server has not acknowledged, oldest first. */
export async function listOutboxTexts(store: StoreReader): Promise<OutboxText[]> {
  const entries = await listCommandEntries(store, sendMessage);
  return entries.map((entry) => ({
    ...entry,
    conversationId: getConversationId(entry.input.line_id, entry.input.number),
  }));
}
