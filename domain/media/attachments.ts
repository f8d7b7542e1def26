import { z } from 'zod';
import { attachmentSchema, type Attachment, type Media } from '@/domain/collections/media';
import type { User } from '@/domain/documents';

export const MAX_ATTACHMENT_COUNT = 5;

export const attachmentListSchema = z.array(attachmentSchema).max(MAX_ATTACHMENT_COUNT).default([]);

/** The object key includes the uploader, so a command cannot claim another user's object. */
export function createMedia(attachment: Attachment, uploader: User): Media {
  return { ...attachment, url: `${uploader.org_id}/${uploader.id}/${attachment.id}` };
}
