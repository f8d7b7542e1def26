import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { runByPriority, useQueryPriority } from './queryPriority';

function subscribeScreen(queryName: string, isFocused: boolean) {
  const navigation = { isFocused: () => isFocused };
  return renderHook(() => useQueryPriority(queryName), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
}

async function listStartOrder(queryNames: string[]) {
  const startedNames = [];
  await Promise.all(
    queryNames.map((name) => runByPriority(name, async () => startedNames.push(name))),
  );
  return startedNames;
}

test("the focused screen's query starts before an unfocused screen's", async () => {
  await subscribeScreen('inbox', false);
  await subscribeScreen('thread', true);

  expect(await listStartOrder(['inbox', 'thread'])).toEqual(['thread', 'inbox']);
});

test('a query that the focused screen shares with an unfocused one is not deferred', async () => {
  await subscribeScreen('customer', false);
  await subscribeScreen('customer', true);
  await subscribeScreen('thread', true);

  expect(await listStartOrder(['customer', 'thread'])).toEqual(['customer', 'thread']);
});
