import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useDiscardConfirmation } from '@/components/common/forms/useDiscardConfirmation';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { showToast } from '@/components/common/overlays/toast';
import type { ScreenProps } from '@/components/navigation/routes';
import { VisitLoader, type VisitProps } from '@/components/schedule/VisitLoader';
import { useCommand } from '@/components/session/useCommand';
import { editVisit } from '@/domain/commands/visits/editVisit';
import { visitFormSchema, type VisitFormValues } from '@/domain/visits/visitForms';
import { JobFields } from './JobFields';

export function EditVisitScreen({ route }: ScreenProps<'EditVisit'>): ReactElement {
  return (
    <VisitLoader visitId={route.params.visitId}>
      {(visit) => <EditVisitForm visit={visit} />}
    </VisitLoader>
  );
}

function EditVisitForm({ visit }: VisitProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const queueEdit = useCommand(editVisit);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(visitFormSchema),
    defaultValues: {
      customerId: visit.customer_id,
      location: { address: visit.address, lat: visit.lat, lng: visit.lng },
      title: visit.title,
    },
  });
  const { isDirty, isSubmitting, dirtyFields } = formState;
  const { allowLeaving } = useDiscardConfirmation(isDirty);

  async function saveChanges({ title, location }: VisitFormValues): Promise<void> {
    const clientId = await queueEdit({
      visit_id: visit.id,
      ...(dirtyFields.title && { title }),
      ...(dirtyFields.location && { location }),
    });
    if (!clientId) return;
    allowLeaving();
    navigation.goBack();
    showToast({ tone: 'success', message: t('edit.saved') });
  }

  return (
    <FormScreen
      title={t('edit.title')}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={!isDirty}
          isLoading={isSubmitting}
          onPress={handleSubmit(saveChanges)}
        />
      }
    >
      <JobFields control={control} customer={visit.customer} />
    </FormScreen>
  );
}
