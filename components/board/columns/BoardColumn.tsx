import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { LazyMount } from '@/components/common/LazyMount';
import { useIsDark } from '@/components/common/theme/useIsDark';
import { ColumnCardList, type ColumnCardListProps } from './ColumnCardList';
import { ColumnHeader } from './ColumnHeader';

interface BoardColumnProps extends ColumnCardListProps {
  width: number;
  isNearViewport: boolean;
}

export const BoardColumn = memo(function BoardColumn({
  width,
  isNearViewport,
  ...listProps
}: BoardColumnProps): ReactElement {
  const { column, isDropTarget } = listProps;
  const idleClassName = useIsDark() ? 'border border-border' : 'bg-surface-muted';
  const frameClassName = isDropTarget ? 'border-2 border-accent bg-accent-subtle' : idleClassName;
  return (
    <View
      role="group"
      aria-label={column.stage.name}
      className="overflow-hidden rounded-header"
      style={{ width }}
    >
      <View className={`absolute inset-0 rounded-header ${frameClassName}`} />
      <ColumnHeader column={column} />
      <LazyMount isNeeded={isNearViewport}>
        <ColumnCardList {...listProps} />
      </LazyMount>
    </View>
  );
});
