import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { FLOATING_ACTION_BUTTON_SIZE, SHADOWS } from '@/constants/layout';

interface FloatingActionButtonProps {
  label: string;
  onPress: () => void;
}

/** Positioned by a FloatingBar. */
export function FloatingActionButton({ label, onPress }: FloatingActionButtonProps): ReactElement {
  return (
    <View className="rounded-pill" style={SHADOWS.floating}>
      <IconButton
        icon="add"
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
