import { useRef, type ReactElement, type ReactNode } from 'react';
import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import type { Tone } from '@/constants/tones';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

export interface SheetAction {
  label: string;
  subtitle?: ReactNode;
  icon: IconName;
  tone?: Tone;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Called after the sheet is dismissed, so it can present a system picker or another sheet. */
  onPress: () => void;
}

interface ActionSheetProps extends Omit<BottomSheetProps, 'children' | 'onDismissed'> {
  actions: readonly SheetAction[];
  /** Large rows with chevrons, for actions that each open a screen. */
  isLarge?: boolean;
}

export function ActionSheet({
  actions,
  isLarge = false,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const selectedActionRef = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onDismissed={runSelectedAction}>
      <RowGroup variant="plain" className="-mt-2">
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.subtitle}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : action.tone}
            titleColor={action.isDestructive ? 'danger' : 'textPrimary'}
            isLarge={isLarge}
            isDisabled={action.isDisabled}
            hasChevron={isLarge}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
