import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { showToast } from '@/components/common/overlays/toast';
import type { ScreenProps } from '@/components/navigation/routes';
import { VisitLoader, type VisitProps } from '@/components/schedule/VisitLoader';
import { useCustomerText } from '@/components/schedule/customerText/useCustomerText';
import { useMoveVisit } from '@/components/schedule/move/useMoveVisit';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { getCoordinates } from '@/domain/visits/locations';
import { isSameTime } from '@/domain/visits/visitTime';
import { joinDetails } from '@/i18n/joinDetails';
import { SlotFields } from './SlotFields';
import { SlotSaveButtons } from './SlotSaveButtons';
import { useVisitSlot } from './useVisitSlot';

export function RescheduleScreen({ route }: ScreenProps<'Reschedule'>): ReactElement {
  return (
    <VisitLoader visitId={route.params.visitId}>
      {(visit) => <RescheduleForm visit={visit} />}
    </VisitLoader>
  );
}

function RescheduleForm({ visit }: VisitProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatDayAndTime, formatVisitCustomer, formatVisitDayAndTime } = useVisitFormatters();
  const moveVisit = useMoveVisit();
  const slotState = useVisitSlot(
    {
      visitId: visit.id,
      start: visit.start,
      durationMin: visit.duration_min,
      assigneeId: visit.assignee_id,
    },
    getCoordinates(visit),
  );
  const { slot } = slotState;
  const notice = useCustomerText('moved', visit.customer, slot.start);
  const isStartChanged = slot.start !== visit.start;
  const isUnchanged = isSameTime(slot, visit) && slot.assignee_id === visit.assignee_id;

  async function saveSlot(): Promise<void> {
    if (!(await moveVisit(visit, slot, isStartChanged ? notice.text : null))) return;
    navigation.goBack();
    showToast({
      tone: 'success',
      message: t('reschedule.saved', { time: formatDayAndTime(slot.start) }),
    });
  }

  return (
    <FormScreen
      title={t('reschedule.title')}
      footer={
        <SlotSaveButtons
          state={slotState}
          label={t('reschedule.save')}
          isDisabled={isUnchanged}
          onSave={saveSlot}
        />
      }
    >
      <Banner
        tone="neutral"
        icon="calendar"
        title={joinDetails(formatVisitCustomer(visit), visit.title)}
        message={t('reschedule.current', { time: formatVisitDayAndTime(visit) })}
      />
      <SlotFields state={slotState} />
      {isStartChanged && !slotState.isInPast && notice.control}
    </FormScreen>
  );
}
