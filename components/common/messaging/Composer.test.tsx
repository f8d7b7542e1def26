import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithDesignSystem } from '@/tests/support/renderWithDesignSystem';
import { Composer } from './Composer';

function ControlledComposer(props) {
  const [value, setValue] = useState('');
  return (
    <Composer
      value={value}
      onChangeText={setValue}
      onSend={jest.fn()}
      placeholder="Message"
      {...props}
    />
  );
}

async function renderComposer(props = {}) {
  await renderWithDesignSystem(<ControlledComposer {...props} />);
  return screen.getByLabelText('Message');
}

test('whitespace alone cannot be sent', async () => {
  await userEvent.paste(await renderComposer(), '  \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('attachments can be sent without text', async () => {
  await renderComposer({ hasAttachments: true });

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('text over maxLength is kept in full', async () => {
  const input = await renderComposer({ maxLength: 5 });

  await userEvent.type(input, '1234567');

  expect(input).toHaveDisplayValue('1234567');
});

test('text over maxLength cannot be sent', async () => {
  await userEvent.paste(await renderComposer({ maxLength: 5 }), '1234567');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the counter states by how much the text exceeds maxLength', async () => {
  await userEvent.paste(await renderComposer({ maxLength: 5 }), '1234567');

  expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
});

test('selecting a suggestion completes the mention', async () => {
  const input = await renderComposer({ people: [{ id: '1', name: 'Luis Ortega' }] });
  await userEvent.type(input, 'Ask @lu');

  await userEvent.press(screen.getByRole('button', { name: 'Tag Luis Ortega' }));

  expect(input).toHaveDisplayValue('Ask @Luis Ortega ');
});
