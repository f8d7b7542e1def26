import type { ScreenDefinition } from '@/components/navigation/routes';

export type TasksTabParams = { filter?: 'all' | 'todos' | 'visits' | 'reviews' } | undefined;

export type TaskRoutes = {
  NewTodo: { customerId?: string } | undefined;
  Todo: { todoId: string };
  EditTodo: { todoId: string };
};

export const taskScreens: ScreenDefinition[] = [];
