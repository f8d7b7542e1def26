import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SelectionPressable } from '@/components/common/controls/SelectionPressable';

interface PickerCellProps {
  text: string;
  label?: string;
  columnCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PickerCell({
  text,
  label = text,
  columnCount,
  isSelected,
  onPress,
}: PickerCellProps): ReactElement {
  return (
    <SelectionPressable
      role="radio"
      aria-label={label}
      isSelected={isSelected}
      onPress={onPress}
      className="items-center"
      style={{ width: `${100 / columnCount}%` }}
    >
      <View
        className={`h-11 w-11 items-center justify-center rounded-pill ${isSelected ? 'bg-primary' : ''}`}
      >
        <AppText
          variant="input"
          weight={isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'onPrimary' : 'textPrimary'}
        >
          {text}
        </AppText>
      </View>
    </SelectionPressable>
  );
}
