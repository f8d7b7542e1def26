import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useColors } from '@/components/common/theme/useColors';
import { TONES } from '@/constants/tones';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

interface SearchFieldProps extends AppTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the label for screen readers. */
  placeholder: string;
  isOnHeader?: boolean;
}

export function SearchField({
  isOnHeader = false,
  className = '',
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const tone = isOnHeader ? 'header' : 'neutral';
  const { foreground, background } = TONES[tone];
  const headerInputProps = {
    cursorColor: colors.onPrimary,
    selectionColor: colors.onPrimaryMuted,
    style: { color: colors.onPrimary },
  };
  return (
    <View
      className={`flex-row items-center rounded-pill pl-3.5 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name="search" size={18} color={foreground} />
      <AppTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={isOnHeader ? colors.onPrimarySecondary : colors.textSecondary}
        {...(isOnHeader && headerInputProps)}
        {...inputProps}
        className="min-h-11 min-w-0 flex-1 px-2 py-1"
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('clearSearch')}
          variant="text"
          tone={tone}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
