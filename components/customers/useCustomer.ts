import { useLocalQuery } from '@/components/session/useLocalQuery';
import type { Customer } from '@/domain/documents';
import { customerQuery } from '@/services/customers/customers.queries';

/** Follows merges. Returns undefined while loading, and null for a null or unknown `customerId`. */
export function useCustomer(customerId: string | null): Customer | null | undefined {
  return useLocalQuery(customerQuery, customerId).currentData;
}
