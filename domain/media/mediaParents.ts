import { z } from 'zod';
import type { StoredDocument } from '@/domain/collections/defineCollection';
import { mediaSchema, type Media } from '@/domain/collections/media';
import { idSchema } from '@/domain/fields';

export const MEDIA_COLLECTIONS = ['messages', 'team_messages', 'notes', 'calls', 'files'] as const;

export const mediaParentSchema = z.object({ collection: z.enum(MEDIA_COLLECTIONS), id: idSchema });

/** The document that holds a `Media`. Its readers are the only users who may download it. */
export type MediaParent = z.output<typeof mediaParentSchema>;

export function listDocumentMedia(
  collection: MediaParent['collection'],
  document: StoredDocument | null,
): Media[] {
  if (!document) return [];
  switch (collection) {
    case 'files':
      return [mediaSchema.parse(document)];
    case 'calls':
      return document.voicemail ? [mediaSchema.parse(document.voicemail)] : [];
    default:
      return mediaSchema.array().parse(document.media);
  }
}
