import type { z } from 'zod';
import { useServices, useSession } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { createCustomer } from '@/domain/commands/customers/createCustomer';
import type { Customer } from '@/domain/documents';
import { customerQuery } from '@/services/customers/customers.queries';

type NewCustomerFields = Omit<z.input<typeof createCustomer.input>, 'customer_id'>;

/** The function resolves with the new customer, the one who already has the number, or null if refused. */
export function useCreateCustomer(): (fields: NewCustomerFields) => Promise<Customer | null> {
  const { devices } = useServices();
  const session = useSession();
  const saveCustomer = useCommand(createCustomer);
  return async (fields) => {
    const customerId = devices.createId();
    const clientId = await saveCustomer({ ...fields, customer_id: customerId });
    return clientId ? session.runQuery(customerQuery, customerId) : null;
  };
}
