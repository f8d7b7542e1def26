import { MODAL_OPTIONS, defineScreen, type ScreenDefinition } from '@/components/navigation/routes';
import type { TodoFormValues } from '@/domain/todos/todoInput';
import { EditTodoScreen } from './EditTodoScreen';
import { NewTodoScreen } from './NewTodoScreen';
import { TodoScreen } from './TodoScreen';
import type { TaskFilter } from './taskFilters';

export type TasksTabParams = { filter?: TaskFilter } | undefined;

export type TaskRoutes = {
  NewTodo: { customerId?: string } | undefined;
  Todo: { todoId: string };
  EditTodo: { todoId: string; initialValues: TodoFormValues };
};

export const taskScreens: ScreenDefinition[] = [
  defineScreen({ name: 'NewTodo', component: NewTodoScreen, options: MODAL_OPTIONS }),
  defineScreen({ name: 'Todo', component: TodoScreen, path: 'todos/:todoId' }),
  defineScreen({ name: 'EditTodo', component: EditTodoScreen, options: MODAL_OPTIONS }),
];
