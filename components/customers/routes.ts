import type { ScreenDefinition } from '@/components/navigation/routes';

export type CustomerRoutes = {
  Customers: undefined;
  Customer: { customerId: string };
  EditCustomer: { customerId?: string; name?: string; number?: string } | undefined;
  MergeCustomers: { customerId: string; duplicateId: string };
};

export const customerScreens: ScreenDefinition[] = [];
