import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithDesignSystem } from '@/tests/support/renderWithDesignSystem';
import { ErrorBoundary } from './ErrorBoundary';

const Content = jest.fn();

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Content.mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await renderWithDesignSystem(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
});

test('content that throws is replaced by the error state', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('"Try again" mounts the content again', async () => {
  Content.mockImplementation(() => <Text>Inbox</Text>);

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Inbox')).toBeOnTheScreen();
});
