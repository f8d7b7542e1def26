import type { Message } from '@/domain/documents';
import { defineWriteHook } from '@/functions/src/core/writeHooks';
import { sendText } from './sendText';

const SEND_QUEUES_COLLECTION = 'send_queues';

/** A conversation's queued and sending texts, in order. A private document. */
interface SendQueue {
  org_id: string;
  message_ids: string[];
}

/** Sends each conversation's texts one at a time: a text is sent when it reaches the head of the queue. */
export const updateSendQueue = defineWriteHook(
  'messages',
  async ({ transaction }, { before, after }) => {
    const message = after ?? before;
    if (!message || isUnsettled(before) === isUnsettled(after)) return;

    const queueId = message.conversation_id;
    const queue = await transaction.getPrivate<SendQueue>(SEND_QUEUES_COLLECTION, queueId);
    const previousIds = queue?.message_ids ?? [];
    const messageIds = previousIds.filter((id) => id !== message.id);
    if (isUnsettled(after)) messageIds.push(message.id);

    const [headId] = messageIds;
    if (!headId) return transaction.deletePrivate(SEND_QUEUES_COLLECTION, queueId);
    const nextQueue: SendQueue = { org_id: transaction.orgId, message_ids: messageIds };
    transaction.setPrivate(SEND_QUEUES_COLLECTION, queueId, nextQueue);
    if (headId !== previousIds[0]) transaction.recordEffect(sendText, { message_id: headId });
  },
);

function isUnsettled(message: Message | null): boolean {
  return message?.status === 'queued' || message?.status === 'sending';
}
