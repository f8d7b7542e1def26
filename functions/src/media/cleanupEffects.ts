import { z } from 'zod';
import { defineEffect } from '@/functions/src/core/effects';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { deleteObject } from '@/functions/src/storage/objectStorage';
import { getMmsCopyKey, getStagingKey } from './objectKeys';
import { getUploadRecord, setUploadRecord } from './uploadRecords';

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
    await runSystemTransaction(server, orgId, async (transaction) => {
      const record = await getUploadRecord(transaction, key);
      if (!record || record.reference_count > 0) return;
      setUploadRecord(transaction, key, { ...record, status: 'deleted' });
      transaction.recordEffect(deleteStoredMedia, { key });
    });
  },
});
