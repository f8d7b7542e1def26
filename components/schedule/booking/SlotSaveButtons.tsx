import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useExclusiveAction } from '@/components/common/forms/useExclusiveAction';
import { useWorkspace } from '@/components/session/contexts';
import { formatInstant, getDay } from '@/domain/time';
import type { VisitSlotState } from './useVisitSlot';

interface SlotSaveButtonsProps {
  state: VisitSlotState;
  label: string;
  isDisabled?: boolean;
  onSave: () => Promise<unknown>;
}

/** The save button. On an overlap it asks to save anyway, or to switch to the next free time. */
export function SlotSaveButtons({
  state,
  label,
  isDisabled = false,
  onSave,
}: SlotSaveButtonsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { timezone } = useWorkspace().organisation;
  const saveProps = {
    isDisabled: isDisabled || !state.canSave,
    onPress: useExclusiveAction(onSave),
  };
  if (state.overlaps.length === 0) return <Button {...saveProps} label={label} />;

  const freeStart = state.suggestions.find(({ start }) => start > state.slot.start)?.start;
  if (!freeStart)
    return <Button {...saveProps} variant="outlined" label={t('booking.saveAnyway')} />;

  const isSameDay = getDay(freeStart, timezone) === getDay(state.slot.start, timezone);
  const time = formatInstant(freeStart, timezone, isSameDay ? 'h:mm a' : 'EEE h:mm');
  return (
    <View className="flex-row gap-2">
      <Button
        {...saveProps}
        variant="outlined"
        label={t('booking.saveAnyway')}
        className="flex-1"
      />
      <Button
        label={t('booking.useTime', { time })}
        onPress={() => state.setStart(freeStart)}
        className="flex-1"
      />
    </View>
  );
}
