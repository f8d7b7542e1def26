import { IDLE_INTERVAL_MS, QueryInvalidator } from './QueryInvalidator';

let invalidatedNames;
let invalidator;

beforeEach(() => {
  jest.useFakeTimers();
  invalidatedNames = [];
  invalidator = new QueryInvalidator((names) => invalidatedNames.push(...names));
});

afterEach(() => jest.useRealTimers());

function mountScreen(queryName: string, { isFocused }: { isFocused: boolean }) {
  const screen = { isFocused };
  invalidator.addSubscriber({ queryName, isFocused: () => screen.isFocused });
  return screen;
}

test("only the focused screen's query is invalidated at once", () => {
  mountScreen('inbox', { isFocused: false });
  mountScreen('thread', { isFocused: true });

  invalidator.markStale(['inbox', 'thread']);

  expect(invalidatedNames).toEqual(['thread']);
});

test('a query that the focused screen shares with an unfocused one is not deferred', () => {
  mountScreen('customer', { isFocused: false });
  mountScreen('customer', { isFocused: true });

  invalidator.markStale(['customer']);

  expect(invalidatedNames).toEqual(['customer']);
});

test('a query without subscribers is not deferred', () => {
  invalidator.markStale(['customer']);

  expect(invalidatedNames).toEqual(['customer']);
});

test('a deferred query is invalidated when its screen gains focus', () => {
  const screen = mountScreen('inbox', { isFocused: false });
  invalidator.markStale(['inbox']);

  screen.isFocused = true;
  invalidator.flushUrgentQueries();

  expect(invalidatedNames).toEqual(['inbox']);
});

test('a deferred query is invalidated when a focused screen subscribes to it', () => {
  mountScreen('customer', { isFocused: false });
  invalidator.markStale(['customer']);

  mountScreen('customer', { isFocused: true });

  expect(invalidatedNames).toEqual(['customer']);
});

test('a burst of writes invalidates a deferred query once', () => {
  mountScreen('inbox', { isFocused: false });

  for (let index = 0; index < 3; index += 1) {
    invalidator.markStale(['inbox']);
    jest.advanceTimersByTime(IDLE_INTERVAL_MS - 1);
  }
  jest.runAllTimers();

  expect(invalidatedNames).toEqual(['inbox']);
});
