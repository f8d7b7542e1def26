import { screen } from '@testing-library/react-native';
import { renderWithDesignSystem } from '@/tests/support/renderWithDesignSystem';
import { CounterTile } from './CounterTile';

function renderTile(count) {
  return renderWithDesignSystem(
    <CounterTile
      label="New leads"
      count={count}
      icon="person-add"
      tone="accent"
      onPress={jest.fn()}
    />,
  );
}

test('a counter tile includes a count of zero in its label', async () => {
  await renderTile(0);

  expect(screen.getByRole('button', { name: 'New leads: 0' })).toBeOnTheScreen();
});

test('a counter tile without a count shows the loading state', async () => {
  await renderTile(undefined);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
