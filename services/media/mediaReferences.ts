import type { Attachment, Media } from '@/domain/collections/media';
import { listEntries, listEntryAttachments } from '@/services/outbox/outboxEntries';
import type { StoreReader } from '@/services/store/StoreReader';
import { listDraftAttachments } from './attachmentDrafts';

/** Returns the attachments in drafts and the outbox, of which this phone may have the only copy. */
export async function listUnsentAttachments(store: StoreReader): Promise<Attachment[]> {
  const entries = await listEntries(store);
  return [...(await listDraftAttachments(store)), ...entries.flatMap(listEntryAttachments)];
}

export function listStoredMedia(store: StoreReader): Promise<Media[]> {
  // `instr` skips parsing the JSON of the many rows that have no media.
  const listSelects = ['messages', 'team_messages', 'notes'].map(
    (table) => `SELECT value FROM ${table}, json_each(data, '$.media') WHERE instr(data, '"url"')`,
  );
  return store.queryData(
    [
      'SELECT data FROM files',
      `SELECT data -> 'voicemail' FROM calls WHERE data ->> 'voicemail' IS NOT NULL`,
      ...listSelects,
    ].join(' UNION ALL '),
  );
}
