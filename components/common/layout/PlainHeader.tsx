import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BackButton } from './BackButton';
import { FocusedStatusBar } from './FocusedStatusBar';
import { HeaderBar, type HeaderProps } from './HeaderBar';
import { useHeaderTopPadding } from './useHeaderTopPadding';

interface PlainHeaderProps extends HeaderProps {
  variant?: 'close' | 'back';
  hasBorder?: boolean;
}

export function PlainHeader({
  variant = 'close',
  hasBorder = true,
  onBack,
  children,
  ...barProps
}: PlainHeaderProps): ReactElement {
  const paddingTop = useHeaderTopPadding();
  // Custom title content gets the width that the button's circle and margins would take.
  const leading = barProps.titleContent ? (
    <View className="-ml-3 -mr-2">
      <BackButton kind={variant} variant="text" onPress={onBack} />
    </View>
  ) : (
    <BackButton kind={variant} onPress={onBack} />
  );
  return (
    <View
      className={`gap-2 border-border bg-surface px-4 pb-2 ${hasBorder ? 'border-b' : ''}`}
      style={{ paddingTop }}
    >
      <FocusedStatusBar />
      <HeaderBar {...barProps} leading={leading} />
      {children}
    </View>
  );
}
