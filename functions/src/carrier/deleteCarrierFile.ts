import { z } from 'zod';
import { defineEffect } from '@/functions/src/core/effects';
import { fetchCarrier, getAccountUrl } from './messagesApi';

/**
 * Deletes a recording or an inbound file at the carrier. Record it only in the transaction that
 * refers to our own copy, after `putVerifiedObject` has stored that copy.
 */
export const deleteCarrierFile = defineEffect({
  name: 'deleteCarrierFile',
  payload: z.object({
    /** Below the account's URL, as in `Recordings/RE123`. */
    resource_path: z.string(),
  }),
  async run({ server }, { resource_path }) {
    const { carrier } = server.settings;
    const url = `${getAccountUrl(carrier)}/${resource_path}.json`;
    const response = await fetchCarrier(carrier, url, { method: 'DELETE' });
    await response.body?.cancel();
    // An attempt whose response was lost may have deleted the file already.
    if (!response.ok && response.status !== 404) {
      throw new Error(`DELETE of ${resource_path} returned HTTP ${response.status}`);
    }
  },
});
