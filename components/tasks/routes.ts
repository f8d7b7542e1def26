import type { ScreenDefinition } from '@/components/navigation/routes';

export type TasksTabParams = { filter?: 'all' | 'todos' | 'visits' | 'reviews' } | undefined;

export type TaskRoutes = {
  NewTodo: undefined;
};

export const taskScreens: ScreenDefinition[] = [];
