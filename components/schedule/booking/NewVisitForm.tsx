import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '@/components/common/forms/useDiscardConfirmation';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { showToast } from '@/components/common/overlays/toast';
import { useCustomer } from '@/components/customers/useCustomer';
import { useCustomerText } from '@/components/schedule/customerText/useCustomerText';
import type { NewVisitParams } from '@/components/schedule/routes';
import { useServices, useSession, useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { bookVisit } from '@/domain/commands/visits/bookVisit';
import type { Customer } from '@/domain/documents';
import { getDay } from '@/domain/time';
import { getCoordinates } from '@/domain/visits/locations';
import { visitFormSchema, type VisitFormValues } from '@/domain/visits/visitForms';
import { getCustomerLocation, isTypedAddress } from '@/domain/visits/visitSite';
import { DEFAULT_DURATION_MIN } from '@/domain/visits/visitTime';
import { translateErrorCode } from '@/i18n/lookups';
import { CustomerField } from './CustomerField';
import { JobFields } from './JobFields';
import { SlotFields } from './SlotFields';
import { SlotSaveButtons } from './SlotSaveButtons';
import { useVisitSlot } from './useVisitSlot';

interface NewVisitFormProps {
  params: NewVisitParams;
  initialCustomer: Customer | null;
}

export function NewVisitForm({ params, initialCustomer }: NewVisitFormProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { organisation, user, users } = useWorkspace();
  const { outbox } = useSession();
  const { devices } = useServices();
  const { formatDayAndTime } = useFormatters();
  const queueBooking = useCommand(bookVisit);
  const refusedInput = params.replacedBooking?.input;
  const [visitId] = useState(() => refusedInput?.visit_id ?? devices.createId());
  const [chosenCustomer, setChosenCustomer] = useState(initialCustomer);
  // The stored row has a name that was added in this form.
  const customer = useCustomer(chosenCustomer?.id ?? null) ?? chosenCustomer;
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(visitFormSchema),
    defaultValues: {
      customerId: initialCustomer?.id ?? '',
      location: refusedInput?.location ?? getCustomerLocation(initialCustomer, params.address),
      title: params.title ?? '',
    },
  });
  const location = useWatch({ control, name: 'location' });
  const { start, day, durationMin = DEFAULT_DURATION_MIN } = params;
  const requestedAssignee = users.find(({ id }) => id === params.assigneeId);
  const assigneeId = requestedAssignee?.is_active ? requestedAssignee.id : user.id;
  const slotState = useVisitSlot({ start, day, assigneeId, durationMin }, getCoordinates(location));
  const { slot } = slotState;
  const confirmation = useCustomerText('booked', customer, slot.start, {
    isInitiallyEnabled: !!refusedInput?.customer_text,
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);
  const customerErrorCode = formState.errors.customerId?.message;

  function selectCustomer(selectedCustomer: Customer): void {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    if (!isTypedAddress(customer, location.address)) {
      setValue('location', getCustomerLocation(selectedCustomer), options);
    }
    setValue('customerId', selectedCustomer.id, options);
    setChosenCustomer(selectedCustomer);
  }

  async function saveVisit({ customerId, ...values }: VisitFormValues): Promise<void> {
    const clientId = await queueBooking({
      ...values,
      ...slot,
      visit_id: visitId,
      customer_id: customerId,
      card_id: !initialCustomer || customerId === initialCustomer.id ? params.cardId : null,
      customer_text: confirmation.text,
    });
    if (!clientId) return;
    if (params.replacedBooking) {
      await outbox.discard(params.replacedBooking.clientId).catch(showErrorToast);
    }
    allowLeaving();
    const selection = {
      day: getDay(slot.start, organisation.timezone),
      assigneeId: slot.assignee_id,
    };
    navigation.navigate(
      'Tabs',
      { screen: 'Schedule', params: selection, merge: true },
      { pop: true },
    );
    showToast({
      tone: 'success',
      message: t('booking.saved', { time: formatDayAndTime(slot.start) }),
    });
  }

  return (
    <FormScreen
      title={t('booking.title')}
      footerHint={Object.keys(formState.errors).length > 0 ? t('booking.incomplete') : undefined}
      footer={
        <SlotSaveButtons
          state={slotState}
          label={t('booking.save')}
          onSave={handleSubmit(saveVisit)}
        />
      }
    >
      <CustomerField
        customer={customer}
        error={customerErrorCode && translateErrorCode(customerErrorCode)}
        onChange={selectCustomer}
      />
      <JobFields control={control} customer={customer} />
      <SlotFields state={slotState} />
      {!slotState.isInPast && confirmation.control}
    </FormScreen>
  );
}
