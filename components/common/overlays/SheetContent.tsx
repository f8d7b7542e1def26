import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardSpacer } from '@/components/common/layout/KeyboardSpacer';
import { RowPositionContext } from '@/components/common/lists/rowPosition';
import { SheetHeader, type SheetDragProps, type SheetTitleProps } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';

export interface SheetContentProps extends SheetTitleProps {
  /** Fixed between the title and the scrolling content, such as a search field. */
  header?: ReactNode;
  /** Buttons, fixed above the keyboard and the safe area. */
  footer?: ReactNode;
  children: ReactNode;
}

type Props = SheetContentProps & SheetDragProps & { isOpen: boolean };

/** Keeps its last content during the exit, when the caller has already cleared the sheet's data. */
export const SheetContent = memo(
  function SheetContent({ header, footer, children, ...headerProps }: Props): ReactElement {
    return (
      <View className="shrink rounded-t-sheet bg-surface">
        <SheetHeader {...headerProps} />
        {!!header && <View className="px-5 pb-2">{header}</View>}
        <SheetScrollView>
          <RowPositionContext value="only">{children}</RowPositionContext>
        </SheetScrollView>
        {!!footer && <View className="gap-2 px-5 pb-3 pt-1">{footer}</View>}
        <KeyboardSpacer />
      </View>
    );
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);
