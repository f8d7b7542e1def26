import type { Message } from '@/domain/documents';
import { createMedia } from '@/domain/media/attachments';
import { compareMessages } from '@/domain/texting/compareMessages';
import type { Account } from '@/services/auth/account';
import type { OutboxText } from './outboxTexts';

export interface ThreadText extends Pick<
  Message,
  | 'id'
  | 'created_at'
  | 'author'
  | 'user_id'
  | 'body'
  | 'media'
  | 'status'
  | 'error_code'
  | 'is_dismissed'
> {
  kind: 'text';
  /** Null once the server has the text. */
  outboxStatus: OutboxText['status'] | null;
  /** True while the server may have the text without having acknowledged it. */
  isPossiblySent: boolean;
}

/** True for a text in the outbox, unless its request may be in flight. */
export function canDiscardText(text: ThreadText, isOffline: boolean): boolean {
  if (text.outboxStatus === null) return false;
  return text.status === 'failed' || isOffline || !text.isPossiblySent;
}

/** Editing creates a new text, so the original must be unsent and its attachments the user's own. */
export function canEditText(
  text: Pick<ThreadText, 'media' | 'user_id' | 'isPossiblySent'>,
  userId: string,
): boolean {
  if (text.isPossiblySent) return false;
  return text.media.length === 0 || text.user_id === userId;
}

/** Adds the texts that failed in the outbox, which have no row in `messages`. */
export function mergeOutboxTexts(
  messages: Message[],
  outboxTexts: OutboxText[],
  account: Account,
): ThreadText[] {
  const storedTexts = [...messages].sort(compareMessages).map((message): ThreadText => {
    // After a lost acknowledgement, the server's copy arrives while the entry is still queued.
    const entry =
      message.version === 0 ? outboxTexts.find(({ client_id }) => client_id === message.id) : null;
    return {
      kind: 'text',
      id: message.id,
      created_at: message.created_at,
      author: message.author,
      user_id: message.user_id,
      body: message.body,
      media: message.media,
      status: message.status,
      error_code: message.error_code,
      is_dismissed: message.is_dismissed,
      outboxStatus: entry?.status ?? null,
      isPossiblySent: entry?.is_possibly_sent ?? false,
    };
  });
  const failedTexts = outboxTexts.filter(
    ({ status, client_id }) => status === 'failed' && !messages.some(({ id }) => id === client_id),
  );
  return [...storedTexts, ...failedTexts.map((entry) => createFailedText(entry, account))];
}

export function createQueuedText(
  fields: Pick<ThreadText, 'id' | 'created_at' | 'user_id' | 'body'>,
): ThreadText {
  return {
    ...fields,
    kind: 'text',
    author: 'user',
    media: [],
    status: 'queued',
    error_code: null,
    is_dismissed: false,
    outboxStatus: 'pending',
    // Its request can leave as soon as it is stored.
    isPossiblySent: true,
  };
}

function createFailedText(entry: OutboxText, { userId, orgId }: Account): ThreadText {
  const { client_id, created_at, input } = entry;
  const sender = { id: userId, org_id: orgId };
  return {
    ...createQueuedText({ id: client_id, created_at, user_id: userId, body: input.body }),
    media: input.attachments.map((attachment) => createMedia(attachment, sender)),
    status: 'failed',
    error_code: entry.error_code,
    outboxStatus: 'failed',
    isPossiblySent: entry.is_possibly_sent ?? false,
  };
}
