import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';

/** The circle of a Checkbox, for a row that is itself the control. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const colorClassName = isChecked ? 'border-primary bg-primary' : 'border-border-strong';
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-pill border-2 ${colorClassName}`}>
      {isChecked && <Icon name="checkmark-sharp" size={16} color="onPrimary" />}
    </View>
  );
}
