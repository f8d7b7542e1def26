import { z } from 'zod';
import type { Organisation } from '@/domain/documents';
import { createRequiredTextField } from '@/domain/formFields';
import { getFirstName } from '@/domain/names';
import { MESSAGE_MAX_LENGTH } from './queueOutboundMessage';

export type SavedReply = Organisation['saved_replies'][number];

export const MAX_SAVED_REPLY_COUNT = 50;
const TITLE_MAX_LENGTH = 60;

export const PLACEHOLDERS = { customer: '{customer}', member: '{me}' } as const;

export const savedReplySchema = z.object({
  title: createRequiredTextField(TITLE_MAX_LENGTH),
  body: createRequiredTextField(MESSAGE_MAX_LENGTH),
});

/** Replaces the placeholders with first names. A placeholder without a name is removed with its leading space. */
export function fillSavedReply(body: string, customerName: string, memberName: string): string {
  return body
    .replace(/(,? )?\{(customer|me)\}/gi, (_match, separator: string | undefined, key: string) => {
      const name = getFirstName(key.toLowerCase() === 'me' ? memberName : customerName);
      return name && `${separator ?? ''}${name}`;
    })
    .replace(/^[, ]+/, '');
}
