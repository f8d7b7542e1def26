import type { z } from 'zod';
import { getConversationId } from '@/domain/collections/texting';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { listEntries, type OutboxEntry } from '@/services/outbox/outboxEntries';
import type { StoreReader } from '@/services/store/StoreReader';

export interface OutboxText extends OutboxEntry {
  input: z.output<typeof sendMessage.input>;
  conversationId: string;
}

/** Returns the texts that the server has not acknowledged, oldest first. */
export async function listOutboxTexts(store: StoreReader): Promise<OutboxText[]> {
  const entries = await listEntries(store);
  return entries
    .filter((entry) => entry.name === sendMessage.name)
    .map((entry) => {
      const input = sendMessage.input.parse(entry.input);
      return { ...entry, input, conversationId: getConversationId(input.line_id, input.number) };
    });
}
