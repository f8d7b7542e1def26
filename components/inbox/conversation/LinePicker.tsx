import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DropdownPill } from '@/components/common/controls/DropdownPill';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { useLineOptions } from '@/components/inbox/useLineOptions';
import type { PhoneLine } from '@/domain/documents';

const SHOWN_DIGIT_COUNT = 4;

interface LinePickerProps {
  line: PhoneLine;
  onChange: (lineId: string) => void;
}

export const LinePicker = memo(function LinePicker({
  line,
  onChange,
}: LinePickerProps): ReactElement {
  const { t } = useTranslation('inbox');
  const options = useLineOptions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <DropdownPill
        prefix={t('conversation.from')}
        label={`${line.label} · ${line.number.slice(-SHOWN_DIGIT_COUNT)}`}
        aria-label={t('conversation.fromLine', { line: line.label })}
        onPress={options.length > 1 ? () => setIsSheetVisible(true) : undefined}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('conversation.linePickerTitle')}
        subtitle={t('conversation.linePickerSubtitle')}
        options={options}
        value={line.id}
        onChange={onChange}
      />
    </>
  );
});
