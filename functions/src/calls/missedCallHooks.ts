import { getCallerName } from '@/domain/calls/callerId';
import { isMissedCall } from '@/domain/calls/missedCalls';
import { getPhoneContactId } from '@/domain/collections/customers';
import { queueOutboundMessage } from '@/domain/texting/queueOutboundMessage';
import { getSendRestriction } from '@/domain/texting/sendRestriction';
import { DAY_MS } from '@/domain/time';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { defineWriteHook } from '@/functions/src/core/writeHooks';
import { notifyLineMembers } from '@/functions/src/notifications/notifyUsers';
import type { Settings } from '@/functions/src/settings';
import type { CallContext } from './callContext';
import { getDestinationRestriction } from './destinations';

/**
 * A voicemail replaces the notification of its missed call. A call that a member texted back while
 * it rang gets no automatic text, and is announced only if it has a voicemail.
 */
export const announceMissedCall = defineWriteHook(
  'calls',
  async ({ server, transaction }, { before, after: call }) => {
    if (!call || !isMissedCall(call) || before?.status === call.status) return;
    const isReturned = call.returned_at !== null;
    if (isReturned && !call.voicemail) return;
    const [line, organisation, customer] = await Promise.all([
      transaction.get('phone_lines', call.line_id),
      transaction.get('organisations', call.org_id),
      call.customer_id ? transaction.get('customers', call.customer_id) : null,
    ]);
    if (!line || !organisation) return;

    await notifyLineMembers(transaction, line.id, {
      key: `call/${call.id}`,
      kind: 'missed_call',
      target_type: 'call',
      target_id: call.id,
      title: getCallerName(call.number, customer, organisation.country),
      body: call.voicemail ? `Left a voicemail on ${line.label}` : `Missed call on ${line.label}`,
    });
    const wasMissed = before !== null && isMissedCall(before);
    if (!wasMissed && !isReturned)
      await queueMissedCallText(transaction, { call, line, organisation }, server.settings);
  },
);

async function queueMissedCallText(
  transaction: ServerTransaction,
  { call: { id, number }, line, organisation }: Omit<CallContext, 'fallbackNumber'>,
  settings: Settings,
): Promise<void> {
  if (!line.missed_call_text || !number) return;
  // A one-ring scam calls from a costly number in order to be contacted.
  if (getDestinationRestriction(number, organisation.country, settings)) return;
  const contact = await transaction.get(
    'phone_contacts',
    getPhoneContactId(organisation.id, number),
  );
  if (!contact || getSendRestriction(number, contact)) return;
  if (transaction.nowMs - (contact.missed_call_text_at ?? 0) < DAY_MS) return;

  await transaction.update('phone_contacts', contact.id, {
    missed_call_text_at: transaction.nowMs,
  });
  await queueOutboundMessage(transaction, {
    id: `${id}-missed`,
    line_id: line.id,
    number,
    author: 'system',
    body: line.missed_call_text,
  });
}
