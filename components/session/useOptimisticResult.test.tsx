import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider as ReduxProvider } from 'react-redux';
import { useOptimisticResult } from './useOptimisticResult';

const STORED_ITEMS = ['stored'];

let result, rerender, finishWrite, finishQueries;

beforeEach(async () => {
  const write = new Promise((resolve) => (finishWrite = resolve));
  const queries = new Promise((resolve) => (finishQueries = resolve));
  const store = { ...configureStore({ reducer: () => ({}) }), waitForQueries: () => queries };
  ({ result, rerender } = await renderHook(() => useOptimisticResult(STORED_ITEMS), {
    wrapper: ({ children }) => <ReduxProvider store={store}>{children}</ReduxProvider>,
  }));
  const [, showChange] = result.current;
  await act(() => showChange((items) => [...items, 'new'], write));
});

// React keeps every optimistic change until all transitions have ended, also those of earlier tests.
afterEach(async () => {
  await act(finishWrite);
  await act(finishQueries);
});

test('a change is shown while its write is pending', () => {
  expect(result.current[0]).toEqual(['stored', 'new']);
});

test('a pending change keeps its identity between renders', async () => {
  const [expectedItems] = result.current;

  await rerender();

  expect(result.current[0]).toBe(expectedItems);
});

test('a change stays while the queries run again', async () => {
  await act(finishWrite);

  expect(result.current[0]).toEqual(['stored', 'new']);
});

test('a change that was not stored reverts', async () => {
  await act(finishWrite);
  await act(finishQueries);

  expect(result.current[0]).toEqual(['stored']);
});
