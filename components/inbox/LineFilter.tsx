import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DropdownPill } from '@/components/common/controls/DropdownPill';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { useLineOptions } from './useLineOptions';

interface LineFilterProps {
  /** Null selects all of the user's lines. */
  lineId: string | null;
  onChange: (lineId: string | null) => void;
}

export function LineFilter({ lineId, onChange }: LineFilterProps): ReactElement {
  const { t } = useTranslation('inbox');
  const lineOptions = useLineOptions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = lineOptions.find(({ value }) => value === lineId)?.label ?? t('lineFilter.all');
  return (
    <View className="max-w-36">
      <DropdownPill
        tone="header"
        label={label}
        aria-label={t('lineFilter.label', { line: label })}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet<string | null>
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('lineFilter.title')}
        options={[{ value: null, label: t('lineFilter.all'), icon: 'layers' }, ...lineOptions]}
        value={lineId}
        onChange={onChange}
      />
    </View>
  );
}
