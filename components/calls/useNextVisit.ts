import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useNow } from '@/components/session/useNow';
import type { Visit } from '@/domain/documents';
import { nextCustomerVisitQuery } from '@/services/schedule/visits.queries';

export function useNextVisit(customerId: string | null): Visit | null {
  const nowMs = useNow();
  const { data: visit } = useLocalQuery(
    nextCustomerVisitQuery,
    customerId ? { customerId, nowMs } : skipToken,
  );
  // `data` holds the previous customer's visit until the new result is ready.
  return visit?.customer_id === customerId ? visit : null;
}
