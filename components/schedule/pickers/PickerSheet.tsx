import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { useColors } from '@/components/common/theme/useColors';
import { useIsDark } from '@/components/common/theme/useIsDark';
import { useServices } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import type { DateTimePicker, PickerOptions } from '@/services/schedule/nativeViews';

interface PickerSheetProps extends PickerOptions {
  isVisible: boolean;
  title: string;
  /** Called after `onClose`. */
  onSelect: (value: Date) => void;
  onClose: () => void;
}

type PropsFor<Kind> = PickerSheetProps & Extract<DateTimePicker, { kind: Kind }>;

/** Presents the operating system's picker in the way that the platform expects. */
export function PickerSheet(props: PickerSheetProps): ReactElement {
  const picker = useServices().views.dateTimePicker;
  return picker.kind === 'dialog' ? (
    <PickerDialog {...props} {...picker} />
  ) : (
    <InlinePickerSheet {...props} {...picker} />
  );
}

function PickerDialog({
  isVisible,
  mode,
  value,
  openDialog,
  onSelect,
  onClose,
}: PropsFor<'dialog'>): null {
  const handleResult = useEffectEvent((selectedValue: Date | null) => {
    onClose();
    if (selectedValue) onSelect(selectedValue);
  });
  const presentDialog = useEffectEvent(() => openDialog({ mode, value }));
  useEffect(() => {
    if (!isVisible) return;
    presentDialog().then(
      (selectedValue) => handleResult(selectedValue),
      (error) => {
        showErrorToast(error);
        handleResult(null);
      },
    );
  }, [isVisible]);
  return null;
}

function InlinePickerSheet({
  isVisible,
  title,
  mode,
  value,
  InlinePicker,
  onSelect,
  onClose,
}: PropsFor<'inline'>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isDark = useIsDark();
  const [editedValue, setEditedValue] = useState<Date | null>(null);

  function closeSheet(): void {
    setEditedValue(null);
    onClose();
  }

  function confirmValue(): void {
    closeSheet();
    onSelect(editedValue ?? value);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={closeSheet}
      footer={<Button label={t('actions.done')} onPress={confirmValue} />}
    >
      <InlinePicker
        mode={mode}
        value={editedValue ?? value}
        isDark={isDark}
        accentColor={colors.accent}
        onChange={setEditedValue}
      />
    </BottomSheet>
  );
}
