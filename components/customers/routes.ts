import type { ScreenDefinition } from '@/components/navigation/routes';

export type CustomerRoutes = {
  Customers: undefined;
  Customer: { customerId: string };
  EditCustomer: { customerId?: string } | undefined;
};

export const customerScreens: ScreenDefinition[] = [];
