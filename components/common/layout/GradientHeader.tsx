import type { ReactElement } from 'react';
import { Gradient } from '@/components/common/Gradient';
import { BackButton } from './BackButton';
import { FocusedStatusBar } from './FocusedStatusBar';
import { HeaderBar, type HeaderProps } from './HeaderBar';
import { LargeTitle } from './LargeTitle';
import { useHeaderTopPadding } from './useHeaderTopPadding';

const BOTTOM_PADDING = 14;

interface GradientHeaderProps extends HeaderProps {
  /** 'large' is a tab's header. 'back' has a back button and a centred title. */
  variant?: 'large' | 'back';
  /** Makes a 'large' title a button with a chevron. */
  onTitlePress?: () => void;
  /** Height by which the gradient extends behind the next sibling. */
  overlap?: number;
}

export function GradientHeader({
  variant = 'back',
  onTitlePress,
  overlap = 0,
  onBack,
  children,
  ...barProps
}: GradientHeaderProps): ReactElement {
  const paddingTop = useHeaderTopPadding();
  const paddingBottom = BOTTOM_PADDING + overlap;
  return (
    <Gradient
      variant="header"
      className="gap-2.5 overflow-hidden rounded-b-header px-4"
      style={{ paddingTop, paddingBottom, marginBottom: -overlap }}
    >
      <FocusedStatusBar isOnGradient />
      {variant === 'large' ? (
        <HeaderBar
          actions={barProps.actions}
          titleContent={
            barProps.titleContent ?? <LargeTitle title={barProps.title} onPress={onTitlePress} />
          }
        />
      ) : (
        <HeaderBar
          {...barProps}
          isOnGradient
          leading={<BackButton tone="header" onPress={onBack} />}
        />
      )}
      {children}
    </Gradient>
  );
}
