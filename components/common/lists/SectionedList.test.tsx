import { screen, userEvent } from '@testing-library/react-native';
import { Checkbox } from '@/components/common/controls/Checkbox';
import { EmptyState } from '@/components/common/states/EmptyState';
import { renderWithDesignSystem } from '@/tests/support/renderWithDesignSystem';
import { ListRow } from './ListRow';
import { SectionedList } from './SectionedList';

function renderList(items, rowProps = {}) {
  return renderWithDesignSystem(
    <SectionedList
      sections={[{ key: 'today', title: 'Today', items }]}
      getItemKey={String}
      renderItem={(title) => <ListRow title={title} {...rowProps} />}
      emptyState={<EmptyState illustration="tasks" title="All done" />}
    />,
  );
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
