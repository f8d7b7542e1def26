import { randomUUID } from 'node:crypto';
import { ASSISTANT_FEATURE } from '@/domain/assistant/assistantPolicy';
import { getConversationId } from '@/domain/collections/texting';
import type { Conversation, Customer, Message, PhoneLine, User } from '@/domain/documents';
import { summarizeMessage } from '@/domain/texting/saveConversation';
import type { SeedData } from './SeedData';
import type { Company } from './company';

export interface SeedText extends Partial<Message> {
  body: string;
  /** The customer by default. */
  sender?: User | 'ai' | 'system';
}

interface SeedConversation extends Partial<Conversation> {
  line: PhoneLine;
  customer: Customer;
  /** Oldest first; at least one. */
  texts: SeedText[];
}

/** Must be called before the company is written. */
export function enableAssistant({ organisation }: Company, line: PhoneLine): void {
  organisation.paid_features = [...new Set([...organisation.paid_features, ASSISTANT_FEATURE])];
  line.ai_enabled = true;
  line.business_description =
    'Family-run plumbing and heating company serving Austin, Texas. We repair and replace water heaters, furnaces, drains and gas lines.';
}

export function addConversation(
  seed: SeedData,
  { line, customer, texts, ...fields }: SeedConversation,
): Conversation {
  const number = customer.phone ?? '';
  const conversationId = getConversationId(line.id, number);
  const messages = texts.map(({ sender, id = randomUUID(), ...text }, index) =>
    seed.add('messages', {
      id,
      client_id: id,
      conversation_id: conversationId,
      line_id: line.id,
      direction: sender ? 'out' : 'in',
      author: typeof sender === 'object' ? 'user' : (sender ?? 'customer'),
      user_id: typeof sender === 'object' ? sender.id : null,
      status: 'delivered',
      created_at: Date.now() - texts.length + index,
      ...text,
    }),
  );
  const newestFirst = [...messages].reverse();
  const [lastMessage] = newestFirst;
  if (!lastMessage) throw new Error(`texts is empty for conversation ${conversationId}`);
  return seed.add('conversations', {
    id: conversationId,
    created_at: Math.min(...messages.map(({ created_at }) => created_at)),
    line_id: line.id,
    customer_id: customer.id,
    number,
    needs_reply: lastMessage.direction === 'in',
    ai_paused_at: newestFirst.find(({ author }) => author === 'user')?.created_at,
    last_inbound_message_id: newestFirst.find(({ direction }) => direction === 'in')?.id,
    last_message_at: lastMessage.created_at,
    last_message: summarizeMessage(lastMessage),
    ...fields,
  });
}
