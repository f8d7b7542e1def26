import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { usePagedQuery, type Paging } from '@/components/session/usePagedQuery';
import {
  callHistoryQuery,
  callPageBoundaryQuery,
  type CallFilter,
  type CallHistory,
} from '@/services/calls/calls.queries';

/** Older calls load line by line, always for the line whose stored history is the shortest. */
export function useCallHistory(
  lineId: string | null,
  filter: CallFilter,
): Paging & { data: CallHistory | undefined; isError: boolean } {
  const { myLines } = useWorkspace();
  const lineIds = lineId ? [lineId] : myLines.map(({ id }) => id);
  const { data: boundary, refetch } = useLocalQuery(callPageBoundaryQuery, lineIds);
  const history = usePagedQuery(callHistoryQuery, (limit) => ({ lineIds, filter, limit }), {
    collection: 'calls',
    scopeId: boundary?.lineId ?? lineIds[0] ?? '',
  });
  return {
    ...history,
    retry() {
      refetch();
      history.retry();
    },
  };
}
