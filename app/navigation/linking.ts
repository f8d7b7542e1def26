import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from '@/components/navigation/routes';
import { STACK_SCREENS } from './screens';

const stackPaths = STACK_SCREENS.flatMap(({ name, path }) => (path ? [[name, path]] : []));

export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['porchline://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Home: '', Inbox: 'inbox', Schedule: 'schedule', Board: 'board', Tasks: 'tasks' },
      },
      ...Object.fromEntries(stackPaths),
    },
  },
};
