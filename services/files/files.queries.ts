import { mediaSchema, type Media } from '@/domain/collections/media';
import { addFile } from '@/domain/commands/files/addFile';
import { createMedia } from '@/domain/media/attachments';
import type { MediaParent } from '@/domain/media/mediaParents';
import { listCommandEntries, type OutboxEntry } from '@/services/outbox/outboxEntries';
import type { StoreReader } from '@/services/store/StoreReader';
import { defineQuery, type QueryContext } from '@/services/store/defineQuery';

/** A card's files include the photos of its visits. */
const TARGET_CLAUSE = `WHERE data ->> 'card_id' = ? OR data ->> 'visit_id' = ?
  OR data ->> 'visit_id' IN (SELECT data ->> 'id' FROM visits WHERE data ->> 'card_id' = ?)`;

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

/** Newest first. */
export const filesQuery = defineQuery({
  name: 'files',
  tables: ['files', 'visits', 'outbox'],
  async run(
    context,
    target: FileTarget,
  ): Promise<{ files: FileItem[]; unsentFiles: UnsentFile[] }> {
    const unsentFiles = await listUnsentFiles(context, target);
    const storedFiles = await context.store.list(
      'files',
      `${TARGET_CLAUSE} ORDER BY data ->> 'created_at' DESC`,
      getTargetParameters(target),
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

export function countFiles(store: StoreReader, target: FileTarget): Promise<number> {
  return store.count('files', TARGET_CLAUSE, getTargetParameters(target));
}

function getTargetParameters({ card_id, visit_id }: FileTarget): (string | null)[] {
  return [card_id ?? null, visit_id ?? null, card_id ?? null];
}

async function listUnsentFiles(
  { store, userId, orgId }: QueryContext,
  target: FileTarget,
): Promise<UnsentFile[]> {
  const entries = await listCommandEntries(store, addFile);
  return entries.flatMap(({ client_id, input, status, error_code }) => {
    const { attachment, card_id, visit_id } = input;
    if (card_id !== target.card_id && visit_id !== target.visit_id) return [];
    const media = createMedia(attachment, { id: userId, org_id: orgId });
    return { id: client_id, media, status, error_code };
  });
}
