import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/layout/ScreenFooter';
import type { CustomerContact } from '@/components/customers/useCustomerContact';
import type { VisitProps } from '@/components/schedule/VisitLoader';
import { OnMyWayButton } from '@/components/schedule/customerText/OnMyWayButton';
import { getRebookParams } from '@/components/schedule/getRebookParams';
import { useNow } from '@/components/session/useNow';

const SECONDARY_PROPS = { variant: 'subtle', size: 'medium' } as const;

interface VisitFooterProps extends VisitProps {
  contact: CustomerContact;
  driveMin: number | null;
  onRecordOutcome: () => void;
}

/** The next steps for the visit, with the likeliest one emphasized. */
export function VisitFooter({
  visit,
  contact,
  driveMin,
  onRecordOutcome,
}: VisitFooterProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const hasStarted = visit.start <= useNow();

  if (visit.status === 'scheduled') {
    return (
      <ScreenFooter>
        <View className={`gap-2 ${hasStarted ? 'flex-col-reverse' : ''}`}>
          <OnMyWayButton
            {...(hasStarted && SECONDARY_PROPS)}
            customer={visit.customer}
            contact={contact}
            driveMin={driveMin}
          />
          <Button
            {...(!hasStarted && SECONDARY_PROPS)}
            icon="flag"
            label={t('outcome.record')}
            onPress={onRecordOutcome}
          />
        </View>
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      {(visit.status === 'cancelled' || visit.outcome === 'no_show') && (
        <Button
          icon="calendar"
          label={t('visit.rebook')}
          onPress={() => navigation.navigate('NewVisit', getRebookParams(visit))}
        />
      )}
      {visit.status === 'completed' && (
        <Button
          {...SECONDARY_PROPS}
          icon="create"
          label={t('outcome.change')}
          onPress={onRecordOutcome}
        />
      )}
    </ScreenFooter>
  );
}
