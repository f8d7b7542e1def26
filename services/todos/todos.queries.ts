import type { Customer, Todo } from '@/domain/documents';
import { joinCustomers } from '@/services/customers/joinCustomers';
import type { StoreReader } from '@/services/store/StoreReader';
import type { TableName } from '@/services/store/StoreWriter';
import { defineQuery } from '@/services/store/defineQuery';
import type { SqlValue } from '@/services/store/sqlDatabase';
import { LIMIT_CLAUSE } from '@/services/store/sqlFragments';

const RECENTLY_DONE_LIMIT = 20;
const TABLES: TableName[] = ['todos', 'customers', 'cards'];
const BY_DUE_DATE = `ORDER BY data ->> 'due' NULLS LAST, data ->> 'created_at', id`;

export interface TodoItem extends Todo {
  customer: Customer | null;
  cardTitle: string | null;
}

/** The open to-dos that are assigned to the user. */
export const myTodosQuery = defineQuery({
  name: 'myTodos',
  tables: TABLES,
  run: ({ store, userId }): Promise<TodoItem[]> =>
    listTodoItems(
      store,
      `WHERE data ->> 'assignee_id' = ? AND data ->> 'done' = 0 ${BY_DUE_DATE}`,
      [userId],
    ),
});

/** The open to-dos that the user gave to teammates. */
export const delegatedTodosQuery = defineQuery({
  name: 'delegatedTodos',
  tables: TABLES,
  run: ({ store, userId }): Promise<TodoItem[]> =>
    listTodoItems(
      store,
      `WHERE data ->> 'owner_id' = ?1 AND data ->> 'done' = 0 AND data ->> 'assignee_id' != ?1
       ${BY_DUE_DATE}`,
      [userId],
    ),
});

export const recentlyDoneTodosQuery = defineQuery({
  name: 'recentlyDoneTodos',
  tables: TABLES,
  run: ({ store, userId }): Promise<TodoItem[]> =>
    listTodoItems(
      store,
      `WHERE data ->> 'assignee_id' = ? AND data ->> 'done' = 1
       ORDER BY data ->> 'done_at' DESC ${LIMIT_CLAUSE}`,
      [userId, RECENTLY_DONE_LIMIT],
    ),
});

export const cardTodosQuery = defineQuery({
  name: 'cardTodos',
  tables: TABLES,
  run: ({ store }, cardId: string): Promise<TodoItem[]> =>
    listTodoItems(store, `WHERE data ->> 'card_id' = ? ${BY_DUE_DATE}`, [cardId]),
});

export const todoQuery = defineQuery({
  name: 'todo',
  tables: TABLES,
  async run({ store }, todoId: string): Promise<TodoItem | null> {
    const [todo] = await listTodoItems(store, 'WHERE id = ?', [todoId]);
    return todo ?? null;
  },
});

async function listTodoItems(
  store: StoreReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<TodoItem[]> {
  const todos = await store.list('todos', clauses, parameters);
  const [items, cardsById] = await Promise.all([
    joinCustomers(store, todos),
    store.getMany(
      'cards',
      todos.map((todo) => todo.card_id),
    ),
  ]);
  return items.map((item) => ({
    ...item,
    cardTitle: cardsById.get(item.card_id ?? '')?.title ?? null,
  }));
}
