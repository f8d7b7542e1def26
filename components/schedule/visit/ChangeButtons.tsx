import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import type { VisitProps } from '@/components/schedule/VisitLoader';
import { CancelVisitSheet } from './CancelVisitSheet';

const BUTTON_PROPS = { variant: 'outlined', size: 'medium', className: 'flex-1' } as const;

export function ChangeButtons({ visit }: VisitProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <>
      {visit.status === 'scheduled' && (
        <View className="flex-row gap-2">
          <Button
            {...BUTTON_PROPS}
            icon="time-outline"
            label={t('reschedule.title')}
            onPress={() => navigation.navigate('Reschedule', { visitId: visit.id })}
          />
          <Button
            {...BUTTON_PROPS}
            tone="danger"
            icon="close-circle-outline"
            label={t('cancel.action')}
            onPress={() => setIsCancelling(true)}
          />
        </View>
      )}
      <CancelVisitSheet
        visit={visit}
        isVisible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}
