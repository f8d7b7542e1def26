import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import {
  getTitleInset,
  ROW_CONTENT_CLASS_NAME,
  RowContent,
  type RowContentProps,
} from './RowContent';
import { RowFrame } from './RowFrame';
import type { RowLayout } from './rowPosition';

const DISABLED_CONTENT_PROPS = { tone: 'neutral', titleColor: 'textSecondary' } as const;

interface ListRowProps extends RowContentProps, Partial<RowLayout> {
  /** Controls are rendered beside the row's button, because buttons must not be nested. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  'aria-label'?: string;
  testID?: string;
}

export function ListRow({
  position,
  variant,
  leadingControl,
  trailingControl,
  hasChevron = false,
  isDisabled = false,
  onPress,
  onLongPress,
  'aria-label': accessibleLabel,
  testID,
  ...contentProps
}: ListRowProps): ReactElement {
  const hasLeading = Boolean(contentProps.icon || contentProps.leading || leadingControl);
  const bodyProps = {
    'aria-label': accessibleLabel,
    className: `flex-1 ${ROW_CONTENT_CLASS_NAME}`,
    children: (
      <>
        <RowContent {...contentProps} {...(isDisabled && DISABLED_CONTENT_PROPS)} />
        {hasChevron && !isDisabled && <Icon name="chevron-forward" size={16} />}
      </>
    ),
  };
  return (
    <RowFrame
      position={position}
      variant={variant}
      dividerInset={getTitleInset(hasLeading, contentProps.isLarge)}
      testID={testID}
    >
      <View className="flex-row items-center gap-2">
        {leadingControl}
        {onPress || onLongPress ? (
          <PressableScale
            {...bodyProps}
            disabled={isDisabled}
            onPress={() => onPress?.()}
            onLongPress={onLongPress}
          />
        ) : (
          <View {...bodyProps} />
        )}
        {trailingControl}
      </View>
    </RowFrame>
  );
}
