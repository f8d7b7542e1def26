import { defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import { SearchScreen } from './SearchScreen';

export type SearchRoutes = {
  Search: undefined;
};

export const searchScreens: ScreenDefinition[] = [
  defineScreen({ name: 'Search', component: SearchScreen, path: 'search' }),
];
