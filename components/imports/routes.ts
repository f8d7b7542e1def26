import { defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import { ExportDataScreen } from './ExportDataScreen';
import { ImportCustomersScreen } from './ImportCustomersScreen';

export type ImportRoutes = {
  ImportCustomers: undefined;
  ExportData: undefined;
};

export const importScreens: ScreenDefinition[] = [
  defineScreen({ name: 'ImportCustomers', component: ImportCustomersScreen, path: 'import' }),
  defineScreen({ name: 'ExportData', component: ExportDataScreen, path: 'export' }),
];
