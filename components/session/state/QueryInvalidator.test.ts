import { IDLE_INTERVAL_MS, QueryInvalidator } from './QueryInvalidator';

let invalidatedKeys;
let invalidator;

beforeEach(() => {
  jest.useFakeTimers();
  invalidatedKeys = [];
  invalidator = new QueryInvalidator((keys) => invalidatedKeys.push(...keys));
});

afterEach(() => jest.useRealTimers());

function mountScreen(queryKey: string, { isHidden }: { isHidden: boolean }) {
  const screen = { isHidden };
  invalidator.addSubscriber({ queryKey, isHidden: () => screen.isHidden });
  return screen;
}

test("a hidden tab's query is not invalidated with the shown screen's", () => {
  mountScreen('inbox', { isHidden: true });
  mountScreen('thread', { isHidden: false });

  invalidator.markStale(['inbox', 'thread']);

  expect(invalidatedKeys).toEqual(['thread']);
});

test('a query that the shown screen shares with a hidden tab is not deferred', () => {
  mountScreen('customer', { isHidden: true });
  mountScreen('customer', { isHidden: false });

  invalidator.markStale(['customer']);

  expect(invalidatedKeys).toEqual(['customer']);
});

test('a query without subscribers is not deferred', () => {
  invalidator.markStale(['customer']);

  expect(invalidatedKeys).toEqual(['customer']);
});

test('a deferred query is invalidated when its tab is shown', () => {
  const tab = mountScreen('inbox', { isHidden: true });
  invalidator.markStale(['inbox']);

  tab.isHidden = false;
  invalidator.flushNonDeferrableQueries();

  expect(invalidatedKeys).toEqual(['inbox']);
});

test('a deferred query is invalidated when a shown screen subscribes to it', () => {
  mountScreen('customer', { isHidden: true });
  invalidator.markStale(['customer']);

  mountScreen('customer', { isHidden: false });

  expect(invalidatedKeys).toEqual(['customer']);
});

test('flushAllQueries invalidates the query of a tab that is still hidden', () => {
  mountScreen('inbox', { isHidden: true });
  invalidator.markStale(['inbox']);

  invalidator.flushAllQueries();

  expect(invalidatedKeys).toEqual(['inbox']);
});

test('a burst of writes invalidates a deferred query once', () => {
  mountScreen('inbox', { isHidden: true });

  for (let index = 0; index < 3; index += 1) {
    invalidator.markStale(['inbox']);
    jest.advanceTimersByTime(IDLE_INTERVAL_MS - 1);
  }
  jest.runAllTimers();

  expect(invalidatedKeys).toEqual(['inbox']);
});

test('an idle store invalidates deferred queries one at a time', () => {
  mountScreen('inbox', { isHidden: true });
  mountScreen('board', { isHidden: true });
  invalidator.markStale(['inbox', 'board']);

  jest.advanceTimersByTime(IDLE_INTERVAL_MS);
  expect(invalidatedKeys).toEqual(['inbox']);
  jest.advanceTimersToNextTimer();
  expect(invalidatedKeys).toEqual(['inbox', 'board']);
});
