import { z } from 'zod';
import { decodeWav } from '@/domain/calls/wav';
import { computeWaveform } from '@/domain/calls/waveform';
import { mediaSchema } from '@/domain/collections/media';
import { allowNull, idSchema } from '@/domain/fields';
import { SECOND_MS } from '@/domain/time';
import { deleteCarrierFile } from '@/functions/src/carrier/deleteCarrierFile';
import { getDocument } from '@/functions/src/core/documentReads';
import { defineEffect } from '@/functions/src/core/effects';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import { downloadCarrierMedia } from '@/functions/src/mms/downloadCarrierMedia';
import { putVerifiedObject } from '@/functions/src/storage/objectStorage';

/** Moves a recording into our storage, because the carrier's URL can expire within minutes. */
export const copyVoicemail = defineEffect({
  name: 'copyVoicemail',
  payload: z.object({
    call_id: idSchema,
    url: z.url(),
    duration_s: z.int(),
    recording_sid: allowNull(z.string()),
  }),
  async run({ server, orgId }, { call_id: callId, url, duration_s, recording_sid }) {
    const call = await getDocument(server, 'calls', callId);
    if (!call || call.voicemail) return;

    const bytes = await downloadCarrierMedia(server.settings.carrier, url);
    // A recording in another encoding is kept, and plays without a waveform.
    const audio = decodeWav(bytes);
    const voicemail = mediaSchema.parse({
      id: `${callId}-voicemail`,
      url: `${orgId}/voicemail/${callId}`,
      type: 'audio',
      name: 'Voicemail.wav',
      mime: 'audio/wav',
      size_bytes: bytes.length,
      duration_ms: duration_s * SECOND_MS,
    });
    await putVerifiedObject(server.settings.storage, voicemail.url, bytes, voicemail.mime);
    await runSystemTransaction(server, orgId, async (transaction) => {
      await transaction.update('calls', callId, {
        status: 'voicemail',
        voicemail,
        voicemail_waveform: audio ? computeWaveform(audio.samples) : [],
      });
      if (recording_sid) {
        const resource_path = `Recordings/${encodeURIComponent(recording_sid)}`;
        transaction.recordEffect(deleteCarrierFile, { resource_path });
      }
    });
  },
});
