import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DropdownPill } from '@/components/common/controls/DropdownPill';
import { useIsNarrowWindow } from '@/components/common/layout/useIsNarrowWindow';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import type { PhoneLine } from '@/domain/documents';

interface CallerIdPickerProps {
  line: PhoneLine;
  onChange: (lineId: string) => void;
}

export function CallerIdPicker({ line, onChange }: CallerIdPickerProps): ReactElement {
  const { t } = useTranslation('calls');
  const { myLines } = useWorkspace();
  const { formatPhone } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <DropdownPill
        prefix={t(isNarrow ? 'dialPad.from' : 'dialPad.callFrom')}
        label={`${line.label} · ${formatPhone(line.number)}`}
        onPress={myLines.length > 1 ? () => setIsSheetVisible(true) : undefined}
        className="self-center"
      />
      <OptionSheet
        title={t('dialPad.callFrom')}
        subtitle={t('dialPad.callFromHint')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={myLines.map(({ id, label, number }) => ({
          value: id,
          label,
          subtitle: formatPhone(number),
          icon: 'call',
        }))}
        value={line.id}
        onChange={onChange}
      />
    </>
  );
}
