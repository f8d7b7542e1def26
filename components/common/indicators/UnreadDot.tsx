import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function UnreadDot(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('unread')}
      className="h-2.5 w-2.5 rounded-pill bg-primary"
    />
  );
}
