import { z } from 'zod';
import { defineEffect } from '@/functions/src/core/effects';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { deleteObject } from '@/functions/src/storage/objectStorage';
import { getMmsCopyKey, getStagingKey } from './objectKeys';
import { deleteUploadRecord, getUploadRecord, setUploadRecord } from './uploadRecords';

const keyPayload = z.object({ key: z.string().min(1) });

export const deleteStoredMedia = defineEffect({
  name: 'deleteStoredMedia',
  payload: keyPayload,
  async run({ server }, { key }) {
    for (const objectKey of [key, getStagingKey(key), getMmsCopyKey(key)]) {
      await deleteObject(server.settings.storage, objectKey);
    }
  },
});

/** Deletes an upload that no document came to hold, and whatever is left in staging. */
export const expireUpload = defineEffect({
  name: 'expireUpload',
  payload: keyPayload,
  async run({ server, orgId }, { key }) {
    await deleteObject(server.settings.storage, getStagingKey(key));
    const isExpiring = await runSystemTransaction(server, orgId, async (transaction) => {
      const record = await getUploadRecord(transaction, key);
      if (!record || record.reference_count > 0 || record.status === 'deleted') return false;
      setUploadRecord(transaction, key, { ...record, status: 'expiring' });
      return true;
    });
    if (!isExpiring) return;
    await deleteObject(server.settings.storage, key);
    // Removed last, so that the deletion above cannot hit a new upload of the same key.
    await runSystemTransaction(server, orgId, async (transaction) =>
      deleteUploadRecord(transaction, key),
    );
  },
});
