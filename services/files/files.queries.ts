import { mediaSchema, type Media } from '@/domain/collections/media';
import { addFile } from '@/domain/commands/files/addFile';
import { createMedia } from '@/domain/media/attachments';
import type { MediaParent } from '@/domain/media/mediaParents';
import { listEntries, type OutboxEntry } from '@/services/outbox/outboxEntries';
import { defineQuery, type QueryContext } from '@/services/store/defineQuery';

/** The card or visit that files belong to. */
export interface FileTarget {
  card_id?: string;
  visit_id?: string;
}

export interface FileItem {
  id: string;
  media: Media;
  parent: MediaParent;
  ownerId: string;
  createdAtMs: number;
}

/** A file that is still in the outbox. `id` is its entry's `client_id`. */
export interface UnsentFile extends Pick<OutboxEntry, 'status' | 'error_code'> {
  id: string;
  media: Media;
}

/** Newest first. A card's files include the photos of its visits. */
export const filesQuery = defineQuery({
  name: 'files',
  tables: ['files', 'visits', 'outbox'],
  async run(
    context,
    target: FileTarget,
  ): Promise<{ files: FileItem[]; unsentFiles: UnsentFile[] }> {
    const unsentFiles = await listUnsentFiles(context, target);
    const cardId = target.card_id ?? null;
    const storedFiles = await context.store.list(
      'files',
      `WHERE data ->> 'card_id' = ? OR data ->> 'visit_id' = ?
         OR data ->> 'visit_id' IN (SELECT data ->> 'id' FROM visits WHERE data ->> 'card_id' = ?)
       ORDER BY data ->> 'created_at' DESC`,
      [cardId, target.visit_id ?? null, cardId],
    );
    const files = storedFiles
      .filter((file) => !unsentFiles.some(({ media }) => media.id === file.id))
      .map<FileItem>((file) => ({
        id: file.id,
        media: mediaSchema.parse(file),
        parent: { collection: 'files', id: file.id },
        ownerId: file.owner_id,
        createdAtMs: file.created_at,
      }));
    return { files, unsentFiles };
  },
});

async function listUnsentFiles(
  { store, userId, orgId }: QueryContext,
  target: FileTarget,
): Promise<UnsentFile[]> {
  const entries = (await listEntries(store)).filter((entry) => entry.name === addFile.name);
  return entries.flatMap(({ client_id, input, status, error_code }) => {
    const { attachment, card_id, visit_id } = addFile.input.parse(input);
    if (card_id !== target.card_id && visit_id !== target.visit_id) return [];
    const media = createMedia(attachment, { id: userId, org_id: orgId });
    return { id: client_id, media, status, error_code };
  });
}
