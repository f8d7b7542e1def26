import { MODAL_OPTIONS, defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import { CustomersScreen } from './CustomersScreen';
import { EditCustomerScreen } from './form/EditCustomerScreen';
import { MergeCustomersScreen } from './merge/MergeCustomersScreen';
import { CustomerScreen } from './page/CustomerScreen';

export type CustomerRoutes = {
  Customers: undefined;
  Customer: { customerId: string };
  /** Without `customerId` it adds a customer, starting from `name` and `number`. */
  EditCustomer: { customerId?: string; name?: string; number?: string } | undefined;
  MergeCustomers: { customerId: string; duplicateId: string };
};

export const customerScreens: ScreenDefinition[] = [
  defineScreen({ name: 'Customers', component: CustomersScreen, path: 'customers' }),
  defineScreen({ name: 'Customer', component: CustomerScreen, path: 'customers/:customerId' }),
  defineScreen({ name: 'EditCustomer', component: EditCustomerScreen, options: MODAL_OPTIONS }),
  defineScreen({ name: 'MergeCustomers', component: MergeCustomersScreen, options: MODAL_OPTIONS }),
];
