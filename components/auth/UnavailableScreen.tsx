import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FocusedStatusBar } from '@/components/common/layout/FocusedStatusBar';
import { Screen } from '@/components/common/layout/Screen';
import { ErrorState } from '@/components/common/states/ErrorState';
import { translateErrorCode } from '@/i18n/lookups';

interface UnavailableScreenProps {
  errorCode: string | null;
  onRetry(): void;
}

/** Shown when the stored sign-in or the database cannot be read. */
export function UnavailableScreen({ errorCode, onRetry }: UnavailableScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Screen>
      <FocusedStatusBar />
      <View className="flex-1 justify-center pb-16">
        <ErrorState
          title={t('unavailable')}
          message={translateErrorCode(errorCode ?? 'unknown')}
          onRetry={onRetry}
        />
      </View>
    </Screen>
  );
}
