import type { Call, Organisation, PhoneLine } from '@/domain/documents';
import type { ServerTransaction } from '@/functions/src/core/ServerTransaction';
import type { Settings } from '@/functions/src/settings';
import { findFallbackNumber } from './destinations';

/** A call with the documents that decide how it is routed. */
export interface CallContext {
  call: Call;
  line: PhoneLine;
  organisation: Organisation;
  fallbackNumber: string | null;
}

export async function loadCallContext(
  transaction: ServerTransaction,
  callId: string,
  settings: Settings,
): Promise<CallContext> {
  const [call, organisation] = await Promise.all([
    transaction.require('calls', callId),
    transaction.require('organisations', transaction.orgId),
  ]);
  const line = await transaction.require('phone_lines', call.line_id);
  const fallbackNumber = await findFallbackNumber(transaction, line, call.number, settings);
  return { call, line, organisation, fallbackNumber };
}
