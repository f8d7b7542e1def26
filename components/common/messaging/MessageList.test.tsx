import { screen } from '@testing-library/react-native';
import { renderWithDesignSystem } from '@/tests/support/renderWithDesignSystem';
import { MessageBubble } from './MessageBubble';
import { MessageList } from './MessageList';

jest.useFakeTimers();

test('a message list shows one separator per day', async () => {
  const messages = [
    { text: 'First', day: 'Yesterday' },
    { text: 'Second', day: 'Today' },
    { text: 'Third', day: 'Today' },
  ];

  await renderWithDesignSystem(
    <MessageList
      items={messages}
      getItemKey={({ text }) => text}
      getDayLabel={({ day }) => day}
      renderItem={({ text }) => <MessageBubble variant="incoming" text={text} />}
    />,
  );
  await screen.findByText('First');

  expect(screen.getAllByRole('heading').flatMap(({ children }) => children)).toEqual([
    'Yesterday',
    'Today',
  ]);
});
