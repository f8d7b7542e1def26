import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { FLOATING_ACTION_BUTTON_SIZE, SHADOWS } from '@/constants/layout';

interface FloatingActionButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** Positioned by a FloatingBar. */
export function FloatingActionButton({
  label,
  icon = 'add',
  onPress,
}: FloatingActionButtonProps): ReactElement {
  return (
    <View className="rounded-pill" style={SHADOWS.floating}>
      <IconButton
        icon={icon}
        label={label}
        variant="solid"
        tone="accent"
        size={FLOATING_ACTION_BUTTON_SIZE}
        iconSize={32}
        onPress={onPress}
      />
    </View>
  );
}
