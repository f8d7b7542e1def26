import { setImmediate } from 'node:timers/promises';
import { ReadWriteQueue } from './ReadWriteQueue';

let events;
let queue;

beforeEach(() => {
  events = [];
  queue = new ReadWriteQueue();
});

function createTask(name: string, turnCount = 1) {
  return async () => {
    events.push(`start ${name}`);
    for (let turn = 0; turn < turnCount; turn += 1) await setImmediate();
    events.push(`end ${name}`);
  };
}

test('consecutive reads run together', async () => {
  await Promise.all([queue.runRead(createTask('A')), queue.runRead(createTask('B'))]);

  expect(events).toEqual(['start A', 'start B', 'end A', 'end B']);
});

test('a write waits for the slowest earlier read', async () => {
  await Promise.all([
    queue.runRead(createTask('slow read', 3)),
    queue.runRead(createTask('fast read')),
    queue.runWrite(createTask('write')),
  ]);

  expect(events.slice(-3)).toEqual(['end slow read', 'start write', 'end write']);
});

test.each(['runRead', 'runWrite'])('%s waits for an earlier write', async (method) => {
  await Promise.all([queue.runWrite(createTask('A')), queue[method](createTask('B'))]);

  expect(events).toEqual(['start A', 'end A', 'start B', 'end B']);
});

test.each(['runRead', 'runWrite'])('a failure in %s does not stop later tasks', async (method) => {
  await expect(queue[method](() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');

  await expect(queue.runWrite(async () => 'result')).resolves.toBe('result');
});
