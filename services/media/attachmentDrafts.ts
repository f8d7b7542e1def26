import type { Attachment } from '@/domain/collections/media';
import { DomainError } from '@/domain/errors';
import { MAX_ATTACHMENT_COUNT } from '@/domain/media/attachments';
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

/** Refuses with `too_many_attachments` if the draft is full. */
export function appendAttachment(attachments: Attachment[], attachment: Attachment): Attachment[] {
  if (attachments.length >= MAX_ATTACHMENT_COUNT) {
    throw new DomainError(
      'too_many_attachments',
      `A draft holds at most ${MAX_ATTACHMENT_COUNT} attachments`,
    );
  }
  return [...attachments, attachment];
}

/** Adds each of `restored` that the draft lacks, even past the limit. */
export function mergeAttachments(attachments: Attachment[], restored: Attachment[]): Attachment[] {
  const draftIds = attachments.map(({ id }) => id);
  return [...attachments, ...restored.filter(({ id }) => !draftIds.includes(id))];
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
