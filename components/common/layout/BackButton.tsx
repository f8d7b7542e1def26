import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonVariant } from '@/components/common/buttonColors';
import { IconButton } from '@/components/common/IconButton';
import type { Tone } from '@/constants/tones';

interface BackButtonProps {
  kind?: 'back' | 'close';
  variant?: ButtonVariant;
  tone?: Tone;
  /** Defaults to `navigation.goBack()`. */
  onPress?: () => void;
}

export function BackButton({
  kind = 'back',
  variant,
  tone,
  onPress,
}: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      label={t(`actions.${kind}`)}
      variant={variant}
      tone={tone}
      onPress={onPress ?? (() => navigation?.goBack())}
    />
  );
}
