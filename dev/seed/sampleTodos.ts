import { DAY_MS, HOUR_MS, addDays, getDay } from '@/domain/time';
import { getSampleCardId, type SampleCompany } from './sampleCompany';

type Login = keyof SampleCompany['users'];

interface SampleTodo {
  text: string;
  owner: Login;
  assignee: Login;
  /** The to-do is on this customer's card. */
  customer?: keyof SampleCompany['customers'];
  dueInDays?: number;
  isDone?: boolean;
}

const SAMPLE_TODOS: SampleTodo[] = [
  { text: 'Send revised quote', owner: 'maya', assignee: 'maya', customer: 'tom', dueInDays: -1 },
  { text: 'Measure the closet', owner: 'grace', assignee: 'maya', customer: 'dana', dueInDays: 0 },
  {
    text: 'Deliver 50-gallon heater',
    owner: 'maya',
    assignee: 'luis',
    customer: 'dana',
    dueInDays: 0,
  },
  { text: 'File the city permit', owner: 'dev', assignee: 'grace', customer: 'dana', dueInDays: 1 },
  { text: 'Register the warranty', owner: 'dev', assignee: 'maya', customer: 'dana', dueInDays: 1 },
  { text: 'Check shop stock', owner: 'maya', assignee: 'dev', customer: 'dana', isDone: true },
  { text: 'Confirm visit time', owner: 'grace', assignee: 'grace', customer: 'dana', isDone: true },
  { text: 'Price copper and PEX', owner: 'luis', assignee: 'maya', customer: 'owen', isDone: true },
  { text: 'Return the drain camera', owner: 'dev', assignee: 'dev', dueInDays: 3 },
  { text: 'Restock the van with fittings', owner: 'luis', assignee: 'luis' },
];

export function addSampleTodos({
  seed,
  organisation,
  users,
  customers,
  nowMs,
}: SampleCompany): void {
  const today = getDay(nowMs, organisation.timezone);
  for (const [index, todo] of SAMPLE_TODOS.entries()) {
    const customer = todo.customer && customers[todo.customer];
    const assigneeId = users[todo.assignee].id;
    seed.add('todos', {
      id: `${seed.orgId}-todo-${index}`,
      created_at: nowMs - 2 * DAY_MS + index * HOUR_MS,
      owner_id: users[todo.owner].id,
      assignee_id: assigneeId,
      customer_id: customer?.id,
      card_id: customer && getSampleCardId(customer),
      text: todo.text,
      due: todo.dueInDays === undefined ? null : addDays(today, todo.dueInDays),
      ...(todo.isDone && { done: true, done_at: nowMs - HOUR_MS, done_by_id: assigneeId }),
    });
  }
}
