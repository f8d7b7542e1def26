import { createHash, randomUUID } from 'node:crypto';
import { parseCallerNumber } from '@/domain/calls/callerId';
import { startRinging } from '@/domain/calls/callPhases';
import { getPhoneContactId } from '@/domain/collections/customers';
import { findOrCreateCustomer } from '@/domain/customers/customerLookup';
import type { NewFieldsOf, PhoneLine } from '@/domain/documents';
import { queryDocuments } from '@/functions/src/core/documentReads';
import { runSystemTransaction } from '@/functions/src/core/runTransaction';
import type { Server } from '@/functions/src/core/server';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import { findAvailableMembers } from './availableMembers';
import { loadCallContext } from './callContext';
import { storeCallEvent } from './callEvents';
import { findFallbackNumber } from './destinations';
import { createRingPushes, ringDevices } from './ringPushes';
import { REJECT_XML, renderCustomerVerbs } from './voiceXml';
import type { CarrierLeg } from './webhookFields';

/** Creates the call, rings the line's available members, and returns the verbs for the caller. */
export async function receiveCall(server: Server, leg: CarrierLeg): Promise<string> {
  const { settings } = server;
  const line = await findLineByNumber(server, leg.To);
  if (!line) return REJECT_XML;
  const callId = getIncomingCallId(leg);
  const pendingMembers = findAvailableMembers(server, line);

  const pendingResult = runSystemTransaction(server, line.org_id, async (transaction) => {
    const [existingCall, organisation, fields] = await Promise.all([
      transaction.get('calls', callId),
      transaction.require('organisations', line.org_id),
      identifyCaller(transaction, line, leg),
    ]);
    if (existingCall)
      return { context: await loadCallContext(transaction, callId, settings), pushes: [] };
    if (!fields) return null;

    const fallbackNumber = await findFallbackNumber(
      transaction,
      line,
      parseCallerNumber(leg.From),
      settings,
    );
    // Without a SIP account no phone can answer, but the fallback number and voicemail still work.
    const userIds = settings.voice ? (await pendingMembers).userIds : [];
    const routing = startRinging(userIds, null, {
      nowMs: transaction.nowMs,
      hasFallbackNumber: fallbackNumber !== null,
      newAttemptId: randomUUID(),
    });
    const call = await transaction.create('calls', callId, { ...fields, ...routing });
    const context = { call, line, organisation, fallbackNumber };
    return { context, pushes: await createRingPushes(transaction, context) };
  });

  const [{ devices }, result] = await Promise.all([pendingMembers, pendingResult]);
  if (!result) return REJECT_XML;
  await ringDevices(server, devices, result.pushes);
  return renderCustomerVerbs(settings, result.context);
}

/** The hang-up can overtake the incoming webhook. It then creates the call, so that nothing rings later. */
export async function recordCallerHangUp(server: Server, leg: CarrierLeg): Promise<void> {
  const line = await findLineByNumber(server, leg.To);
  if (!line) return;
  const callId = getIncomingCallId(leg);
  await runSystemTransaction(server, line.org_id, async (transaction) => {
    const call = await transaction.get('calls', callId);
    if (call) {
      await storeCallEvent(transaction, call, { type: 'hungUp' });
      return;
    }
    const fields = await identifyCaller(transaction, line, leg);
    if (fields) await transaction.create('calls', callId, { ...fields, status: 'missed' });
  });
}

/** Returns the fields of a new call from the caller of `leg`, or null if their number is blocked. */
async function identifyCaller(
  transaction: ServerTransaction,
  line: PhoneLine,
  leg: CarrierLeg,
): Promise<NewFieldsOf<'calls'> | null> {
  const number = parseCallerNumber(leg.From);
  const fields = {
    line_id: line.id,
    number,
    direction: 'in',
    status: 'ringing',
    started_at: transaction.nowMs,
  } as const;
  if (!number) return fields;

  const contact = await transaction.get('phone_contacts', getPhoneContactId(line.org_id, number));
  if (contact?.blocked) return null;
  const customer = await findOrCreateCustomer(transaction, getIncomingCallId(leg), {
    name: '',
    phone: number,
  });
  return { ...fields, customer_id: customer.id };
}

/** The carrier's id is opaque. The result is a valid document id, and short enough for a queue name. */
function getIncomingCallId(leg: CarrierLeg): string {
  return createHash('sha256').update(leg.CallSid).digest('hex').slice(0, 32);
}

async function findLineByNumber(server: Server, number: string): Promise<PhoneLine | null> {
  const [line] = await queryDocuments(server, 'phone_lines', (query) =>
    query.where('number', '==', number),
  );
  return line ?? null;
}
