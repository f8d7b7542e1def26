import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { AppText } from '@/components/common/AppText';
import { renderWithDesignSystem } from '@/tests/support/renderWithDesignSystem';
import { BottomSheet } from './BottomSheet';
import { showToast } from './toast';

function NoteSheet(props) {
  return <BottomSheet title="Call note" isVisible onClose={jest.fn()} {...props} />;
}

function SiblingSheets({ isFirstVisible }) {
  return (
    <>
      <NoteSheet isVisible={isFirstVisible} />
      <NoteSheet title="Choose a card" />
    </>
  );
}

test('Android back closes a sheet', async () => {
  const onClose = jest.fn();
  await renderWithDesignSystem(<NoteSheet onClose={onClose} />);

  await fireEvent(screen.getByTestId('modal'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet presents a confirmation from its own modal', async () => {
  await renderWithDesignSystem(<NoteSheet isDirty />);
  const sheetModal = screen.getByTestId('modal');

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(within(sheetModal).getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('answering "%s" for a dirty sheet calls onClose %i times', async (answer, expectedCallCount) => {
  const onClose = jest.fn();
  await renderWithDesignSystem(<NoteSheet isDirty onClose={onClose} />);
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  await userEvent.press(screen.getByRole('button', { name: answer }));

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});

test('a sheet is not presented while a sibling sheet is open', async () => {
  await renderWithDesignSystem(<SiblingSheets isFirstVisible />);

  expect(screen.queryByText('Choose a card')).toBeNull();
});

test('a queued sheet is presented once its sibling has closed', async () => {
  await renderWithDesignSystem(<SiblingSheets isFirstVisible />);

  await screen.rerender(<SiblingSheets isFirstVisible={false} />);

  expect(await screen.findByText('Choose a card')).toBeOnTheScreen();
});

test('closing a sheet also closes the sheet nested in it', async () => {
  const nestedSheet = <NoteSheet title="Choose a card" />;
  await renderWithDesignSystem(<NoteSheet>{nestedSheet}</NoteSheet>);

  await screen.rerender(<NoteSheet isVisible={false}>{nestedSheet}</NoteSheet>);

  await waitFor(() => expect(screen.queryAllByTestId('modal')).toHaveLength(0));
});

test('a toast shown over a sheet remains after the sheet is removed', async () => {
  await renderWithDesignSystem(<NoteSheet />);
  await act(() => showToast({ message: 'Note saved' }));

  await screen.rerender(<AppText>Home</AppText>);

  expect(await screen.findByText('Note saved')).toBeOnTheScreen();
});
