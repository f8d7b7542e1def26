import type { ScreenDefinition } from '@/components/navigation/routes';

export type SearchRoutes = {
  Search: undefined;
};

export const searchScreens: ScreenDefinition[] = [];
