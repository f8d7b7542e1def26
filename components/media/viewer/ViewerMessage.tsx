import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';

const ICONS = {
  offline: 'cloud-offline-outline',
  error: 'alert-circle-outline',
  unplayable: 'eye-off-outline',
} as const;

interface ViewerMessageProps {
  kind: keyof typeof ICONS;
  onRetry?(): void;
}

export function ViewerMessage({ kind, onRetry }: ViewerMessageProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  return (
    <View role="alert" className="flex-1 items-center justify-center gap-2 px-8">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-pill bg-on-primary-subtle">
        <Icon name={ICONS[kind]} size={32} color="onPrimary" />
      </View>
      <AppText variant="title" color="onPrimary" className="text-center">
        {t(`viewer.${kind}Title`)}
      </AppText>
      <AppText color="onPrimarySecondary" className="text-center">
        {t(`viewer.${kind}Message`)}
      </AppText>
      {onRetry && (
        <Button
          label={t('common:actions.tryAgain')}
          icon="refresh"
          tone="selected"
          size="medium"
          onPress={onRetry}
          className="mt-3"
        />
      )}
    </View>
  );
}
