import type { ScreenDefinition } from '@/components/navigation/routes';

export type ImportRoutes = {
  ImportCustomers: undefined;
  ExportData: undefined;
};

export const importScreens: ScreenDefinition[] = [];
