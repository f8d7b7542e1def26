import type { Attachment } from '@/domain/collections/media';
import type { LocalStore } from '@/services/store/LocalStore';
import type { StoreReader } from '@/services/store/StoreReader';
import { defineQuery } from '@/services/store/defineQuery';

const KEY_PREFIX = 'attachments:';

/** The files that wait in one composer. */
export const attachmentDraftQuery = defineQuery({
  name: 'attachmentDraft',
  tables: ['local_values'],
  run: ({ store }, draftKey: string) => readDraft(store, draftKey),
});

export function updateAttachmentDraft(
  store: LocalStore,
  draftKey: string,
  update: (attachments: Attachment[]) => Attachment[],
): Promise<void> {
  return store.write(async (writer) => {
    const attachments = update(await readDraft(writer, draftKey));
    await writer.setLocalValue(KEY_PREFIX + draftKey, attachments.length > 0 ? attachments : null);
  });
}

export async function listDraftAttachments(store: StoreReader): Promise<Attachment[]> {
  const drafts = await store.queryData<Attachment[]>(
    'SELECT data FROM local_values WHERE key GLOB ?',
    [`${KEY_PREFIX}*`],
  );
  return drafts.flat();
}

async function readDraft(store: StoreReader, draftKey: string): Promise<Attachment[]> {
  return (await store.getLocalValue<Attachment[]>(KEY_PREFIX + draftKey)) ?? [];
}
