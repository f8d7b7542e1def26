import type { DocumentTransaction } from '@/domain/DocumentTransaction';
import type { HistoryEvent, NewFieldsOf } from '@/domain/documents';

/** In a command, derive `id` from `clientId`, so that the phone and the server create the same event. */
export function recordHistoryEvent(
  transaction: DocumentTransaction,
  id: string,
  fields: Omit<NewFieldsOf<'history_events'>, 'at'>,
): Promise<HistoryEvent> {
  return transaction.create('history_events', id, { ...fields, at: transaction.nowMs });
}
