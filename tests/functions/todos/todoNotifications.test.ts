import { createTodo } from '@/domain/commands/todos/createTodo';
import { setTodoDone } from '@/domain/commands/todos/setTodoDone';
import { updateTodo } from '@/domain/commands/todos/updateTodo';
import { setUpTestServer } from '@/tests/support/testServer';

const backend = setUpTestServer();

let maya, luis, grace;
beforeEach(() => {
  ({ maya, luis, grace } = backend.company.users);
});

function addTodo(assignee) {
  return backend.execute(maya, createTodo, { text: 'Measure', assignee_id: assignee.id }, 'todo');
}

test('a to-do for a teammate notifies them', async () => {
  await addTodo(luis);

  expect(await backend.list('notifications')).toMatchObject([
    {
      user_id: luis.id,
      kind: 'todo',
      target_id: 'todo',
      title: 'Maya gave you a to-do',
      body: 'Measure',
    },
  ]);
});

test('adding and completing your own to-do notifies nobody', async () => {
  await addTodo(maya);

  await backend.execute(maya, setTodoDone, { todo_id: 'todo', done: true });

  expect(await backend.list('notifications')).toEqual([]);
});

test('reassigning a to-do moves its notification to the new assignee', async () => {
  await addTodo(luis);

  await backend.execute(maya, updateTodo, { todo_id: 'todo', assignee_id: grace.id });

  expect(await backend.list('notifications')).toMatchObject([{ user_id: grace.id }]);
});

test("completing a teammate's to-do notifies its owner", async () => {
  await addTodo(maya);

  await backend.execute(luis, setTodoDone, { todo_id: 'todo', done: true });

  expect(await backend.list('notifications')).toMatchObject([
    { user_id: maya.id, title: 'Luis finished your to-do' },
  ]);
});

test("undoing a completion removes the owner's notification", async () => {
  await addTodo(luis);
  await backend.execute(luis, setTodoDone, { todo_id: 'todo', done: true });

  await backend.execute(luis, setTodoDone, { todo_id: 'todo', done: false });

  expect(await backend.list('notifications')).toMatchObject([{ user_id: luis.id }]);
});
