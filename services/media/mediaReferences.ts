import type { Attachment, Media } from '@/domain/collections/media';
import { listEntries, listEntryAttachments } from '@/services/outbox/outboxEntries';
import type { LocalStore } from '@/services/store/LocalStore';
import type { StoreReader } from '@/services/store/StoreReader';
import { listDraftAttachments } from './attachmentDrafts';

const SCAN_PAGE_SIZE = 1000;

/** Each selects a table's media as `data`, and ends in a condition. */
const MEDIA_SELECTS_BY_TABLE = {
  files: 'SELECT data FROM files WHERE true',
  calls: `SELECT data -> 'voicemail' AS data FROM calls WHERE calls.data ->> 'voicemail' IS NOT NULL`,
  messages: buildMediaListSelect('messages'),
  team_messages: buildMediaListSelect('team_messages'),
  notes: buildMediaListSelect('notes'),
};

/** Returns the attachments in drafts and the outbox, of which this phone may have the only copy. */
export async function listUnsentAttachments(store: StoreReader): Promise<Attachment[]> {
  const entries = await listEntries(store);
  return [...(await listDraftAttachments(store)), ...entries.flatMap(listEntryAttachments)];
}

/** Reads in pages, so that the user's actions do not wait for a scan of every message. */
export async function listStoredMedia(store: LocalStore): Promise<Media[]> {
  const media: Media[] = [];
  for (const [table, select] of Object.entries(MEDIA_SELECTS_BY_TABLE)) {
    const sql = `${select} AND ${table}.rowid > ? AND ${table}.rowid <= ?`;
    // A row that changes meanwhile gets the highest rowid, so the scan still reaches it.
    for (let rowId = 0; rowId < (await getMaxRowId(store, table)); rowId += SCAN_PAGE_SIZE) {
      const range = [rowId, rowId + SCAN_PAGE_SIZE];
      media.push(...(await store.read((reader) => reader.queryData<Media>(sql, range))));
    }
  }
  return media;
}

async function getMaxRowId(store: LocalStore, table: string): Promise<number> {
  const [row] = await store.read((reader) =>
    reader.query<{ rowId: number | null }>(`SELECT max(rowid) AS rowId FROM ${table}`),
  );
  return row?.rowId ?? 0;
}

/** `instr` skips parsing the JSON of the many rows that have no media. */
function buildMediaListSelect(table: string): string {
  return `SELECT value AS data FROM ${table}, json_each(${table}.data, '$.media')
    WHERE instr(${table}.data, '"url"')`;
}
