import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListSection } from '@/components/common/lists/flattenSections';
import { useFormatters } from '@/components/session/useFormatters';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useToday } from '@/components/session/useNow';
import { addDays, formatDay } from '@/domain/time';
import { groupByDueDate } from '@/domain/todos/dueGroups';
import { createTodoTask, type Task } from '@/services/todos/tasks.queries';
import { delegatedTodosQuery, recentlyDoneTodosQuery } from '@/services/todos/todos.queries';
import { filterTasks, type TaskFilter } from './taskFilters';

/** Groups the tasks by due date. The To-dos filter adds delegated and recently done to-dos. */
export function useTaskSections(tasks: Task[], filter: TaskFilter): ListSection<Task>[] {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const { formatDayLabel } = useFormatters();
  const todosArgument = filter === 'todos' ? undefined : skipToken;
  const { currentData: delegatedTodos } = useLocalQuery(delegatedTodosQuery, todosArgument);
  const { currentData: doneTodos } = useLocalQuery(recentlyDoneTodosQuery, todosArgument);

  return useMemo(() => {
    const dueSections = groupByDueDate(filterTasks(tasks, filter), today).map(
      ({ key, items }): ListSection<Task> => {
        const section = { key, items, count: items.length };
        if (key === 'overdue') return { ...section, title: t('groups.overdue'), tone: 'danger' };
        if (key === 'undated') return { ...section, title: t('groups.undated') };
        const detail = key <= addDays(today, 1) ? formatDay(key, 'EEE, MMM d') : undefined;
        return { ...section, title: formatDayLabel(key), detail };
      },
    );
    return [
      ...dueSections,
      {
        key: 'delegated',
        title: t('groups.delegated'),
        items: delegatedTodos?.map(createTodoTask) ?? [],
      },
      { key: 'done', title: t('groups.recentlyDone'), items: doneTodos?.map(createTodoTask) ?? [] },
    ];
  }, [delegatedTodos, doneTodos, filter, formatDayLabel, t, tasks, today]);
}
