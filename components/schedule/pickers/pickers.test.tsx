import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ServicesContext } from '@/components/session/contexts';
import { createNativeViews } from '@/native/views/createNativeViews';
import { renderWithDesignSystem } from '@/tests/support/renderWithDesignSystem';
import { DatePickerSheet } from './DatePickerSheet';
import { TimePickerSheet } from './TimePickerSheet';

jest.mock('@rnmapbox/maps', () => ({}));

const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

const picker = Platform.select({
  android: {
    getValue: () => getDialogOptions().value,
    pickValue: (date: Date) => act(async () => getDialogOptions().onValueChange({}, date)),
    dismiss: () => act(async () => getDialogOptions().onDismiss()),
  },
  ios: {
    getValue: () => screen.getByTestId('date-time-picker').props.value,
    async pickValue(date: Date) {
      await fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
      await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    dismiss: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
});

async function renderPicker(Picker, props) {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderWithDesignSystem(
    <ServicesContext value={{ views: createNativeViews({ mapboxAccessToken: null }) }}>
      <Picker isVisible {...props} {...handlers} />
    </ServicesContext>,
  );
  return handlers;
}

test('the date picker opens on the given day', async () => {
  await renderPicker(DatePickerSheet, { day: '2027-03-14' });

  expect(picker.getValue().toDateString()).toBe('Sun Mar 14 2027');
});

test('a picked date is reported as its calendar day', async () => {
  const { onSelect } = await renderPicker(DatePickerSheet, { day: '2027-11-01' });

  await picker.pickValue(new Date(2027, 10, 8, 23, 30));

  expect(onSelect.mock.calls).toEqual([['2027-11-08']]);
});

test('a picked time is reported in minutes from midnight', async () => {
  const { onSelect } = await renderPicker(TimePickerSheet, { minuteOfDay: 540 });

  await picker.pickValue(new Date(2024, 0, 10, 12, 30));

  expect(onSelect.mock.calls).toEqual([[750]]);
});

test('dismissing the picker closes it without a selection', async () => {
  const { onSelect, onClose } = await renderPicker(TimePickerSheet, { minuteOfDay: 540 });

  await picker.dismiss();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
