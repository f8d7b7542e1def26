import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Checkbox } from '@/components/common/controls/Checkbox';
import { EmptyState } from '@/components/common/states/EmptyState';
import { renderWithDesignSystem } from '@/tests/support/renderWithDesignSystem';
import { ListRow } from './ListRow';
import { SectionedList } from './SectionedList';

jest.useFakeTimers();

function buildList(items, rowProps = {}) {
  return (
    <SectionedList
      sections={[{ key: 'today', title: 'Today', items }]}
      getItemKey={String}
      renderItem={(title) => <ListRow title={title} {...rowProps} />}
      emptyState={<EmptyState illustration="tasks" title="All done" />}
    />
  );
}

function renderList(items, rowProps = {}) {
  return renderWithDesignSystem(buildList(items, rowProps));
}

function buildSection(key, firstIndex, endIndex) {
  const items = Array.from(
    { length: endIndex - firstIndex },
    (_, offset) => `Row ${key}${firstIndex + offset}`,
  );
  return { key, title: key, items };
}

function scrollListTo(y) {
  return fireEvent.scroll(screen.getByTestId('list'), { nativeEvent: { contentOffset: { y } } });
}

test('a list without items shows its empty state', async () => {
  await renderList([]);

  expect(screen.getByRole('heading', { name: 'All done' })).toBeOnTheScreen();
});

test('the control of a pressable row receives its own presses', async () => {
  const onChange = jest.fn();
  const leadingControl = <Checkbox label="Done" isChecked={false} onChange={onChange} />;
  await renderList(['Send quote'], { leadingControl, onPress: jest.fn() });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('a layout event of a row that has just been removed is ignored', async () => {
  await renderList(['First', 'Second']);
  const lastRow = screen.container.queryAll(({ props }) => props.index === 2 && props.onLayout)[0];
  const { onLayout } = lastRow.props;

  await screen.rerender(buildList(['First']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 50 } } })).not.toThrow();
});

test('each row is drawn once after rows are inserted into a list that was scrolled', async () => {
  const buildSections = (firstIndex) => (
    <SectionedList
      sections={[
        buildSection('a', firstIndex, 11),
        buildSection('b', 0, 1),
        buildSection('c', 0, 30),
      ]}
      getItemKey={String}
      renderItem={(title) => <ListRow title={title} />}
      testID="list"
    />
  );
  await renderWithDesignSystem(buildSections(0));
  await act(() => jest.runAllTimers());
  await scrollListTo(700);
  await scrollListTo(0);

  await screen.rerender(buildSections(-3));

  const titles = screen.getAllByText(/^Row/).flatMap(({ children }) => children);
  expect(titles).toEqual([...new Set(titles)]);
});
