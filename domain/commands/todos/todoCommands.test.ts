import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import {
  delegatedTodosQuery,
  myTodosQuery,
  recentlyDoneTodosQuery,
  todoQuery,
} from '@/services/todos/todos.queries';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { createTodo } from './createTodo';
import { deleteTodo } from './deleteTodo';
import { setTodoDone } from './setTodoDone';
import { updateTodo } from './updateTodo';

let phone, users;
beforeEach(async () => {
  const company = buildTestCompany();
  const { seed, sales } = company;
  users = company.users;
  addCustomer(seed, { id: 'dana', name: 'Dana' });
  seed.add('cards', {
    id: 'card',
    owner_id: users.grace.id,
    board_id: sales.board.id,
    stage_id: sales.stages[0].id,
    customer_id: 'dana',
    title: 'Water heater',
    stage_entered_at: 1,
  });
  seed.add('todos', {
    id: 'graces',
    owner_id: users.grace.id,
    assignee_id: users.luis.id,
    text: 'File the permit',
  });
  phone = await createTestPhone(company);
});

function addTodo(fields = {}) {
  return phone.outbox.enqueue(createTodo, {
    text: 'Measure',
    assignee_id: users.maya.id,
    ...fields,
  });
}

test("a card's to-do takes the card's customer", async () => {
  await addTodo({ card_id: 'card' });

  expect(await phone.runQuery(myTodosQuery)).toMatchObject([
    { cardTitle: 'Water heater', customer: { name: 'Dana' } },
  ]);
});

test("a to-do for a teammate is listed as delegated, not as the user's", async () => {
  await addTodo({ assignee_id: users.luis.id });

  expect(await phone.runQuery(delegatedTodosQuery)).toMatchObject([{ text: 'Measure' }]);
  expect(await phone.runQuery(myTodosQuery)).toEqual([]);
});

test.each([
  ['blank text', { text: '  ' }, 'invalid_input'],
  ['501 characters', { text: 'x'.repeat(501) }, 'too_long'],
  ['a day that does not exist', { due: '2027-02-30' }, 'invalid_input'],
  ['an assignee who is not on the team', { assignee_id: 'unknown' }, 'user_inactive'],
  ['a deleted card', { card_id: 'deleted' }, 'not_found'],
])('a to-do with %s is refused', async (_description, fields, code) => {
  await expect(addTodo(fields)).rejects.toMatchObject({ code });
});

test('a completed to-do moves to the recently done list', async () => {
  await phone.outbox.enqueue(setTodoDone, { todo_id: await addTodo(), done: true });

  expect(await phone.runQuery(myTodosQuery)).toEqual([]);
  expect(await phone.runQuery(recentlyDoneTodosQuery)).toHaveLength(1);
});

test("completing another member's to-do records who did it", async () => {
  await phone.outbox.enqueue(setTodoDone, { todo_id: 'graces', done: true });

  expect(await phone.runQuery(todoQuery, 'graces')).toMatchObject({
    done: true,
    done_by_id: users.maya.id,
  });
});

test('reopening a to-do clears its completion', async () => {
  await phone.outbox.enqueue(setTodoDone, { todo_id: 'graces', done: true });

  await phone.outbox.enqueue(setTodoDone, { todo_id: 'graces', done: false });

  expect(await phone.runQuery(todoQuery, 'graces')).toMatchObject({
    done: false,
    done_at: null,
    done_by_id: null,
  });
});

test("a deactivated member's to-do passes to the member who reopens it", async () => {
  await phone.outbox.enqueue(setTodoDone, { todo_id: 'graces', done: true });
  phone.company.seed.add('users', { ...users.luis, is_active: false, version: 2 });
  await phone.storeSeed();

  await phone.outbox.enqueue(setTodoDone, { todo_id: 'graces', done: false });

  expect(await phone.runQuery(myTodosQuery)).toMatchObject([{ id: 'graces' }]);
});

test('an edit changes only the named fields', async () => {
  const todoId = await addTodo({ due: '2027-01-12', customer_id: 'dana' });

  await phone.outbox.enqueue(updateTodo, { todo_id: todoId, due: null });

  expect(await phone.runQuery(todoQuery, todoId)).toMatchObject({
    text: 'Measure',
    due: null,
    customer_id: 'dana',
  });
});

test.each([updateTodo, deleteTodo])(
  "$name refuses another member's to-do, even for an admin",
  async (command) => {
    await expect(
      phone.outbox.enqueue(command, { todo_id: 'graces', text: 'Changed' }),
    ).rejects.toMatchObject({ code: 'not_owner' });
  },
);

test('the owner deletes a to-do', async () => {
  const todoId = await addTodo();

  await phone.outbox.enqueue(deleteTodo, { todo_id: todoId });

  expect(await phone.runQuery(todoQuery, todoId)).toBeNull();
});
