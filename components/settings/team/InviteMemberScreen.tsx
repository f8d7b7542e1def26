import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { useDiscardConfirmation } from '@/components/common/forms/useDiscardConfirmation';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { showToast } from '@/components/common/overlays/toast';
import type { ScreenProps } from '@/components/navigation/routes';
import { useServices } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { invitationSchema } from '@/domain/admin/settingFields';
import { roleSchema } from '@/domain/collections/organisation';
import { getFirstName } from '@/domain/names';
import { inviteMember } from '@/domain/requests/admin';
import { translateErrorCode } from '@/i18n/lookups';
import { getErrorCode } from '@/services/api/apiClient';
import { LineChoiceField } from './LineChoiceField';

export function InviteMemberScreen({ navigation }: ScreenProps<'InviteMember'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { api } = useServices();
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { name: '', email: '', role: 'member', line_ids: [] },
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);

  const submitForm = handleSubmit(async (invitation) => {
    try {
      await api.send(inviteMember, invitation);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode.startsWith('email_'))
        setError('email', { message: errorCode }, { shouldFocus: true });
      else showErrorToast(error);
      return;
    }
    showToast({
      tone: 'success',
      message: t('invitation.sent', { name: getFirstName(invitation.name) }),
    });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t('invitation.title')}
      footerHint={isOnline ? undefined : t('common:offline.needsConnection')}
      footer={
        <Button
          label={t('invitation.send')}
          isLoading={formState.isSubmitting}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('invitation.name')}
        icon="person-outline"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
        formatError={translateErrorCode}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('invitation.email')}
        hint={t('invitation.emailHint')}
        icon="mail-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        formatError={translateErrorCode}
      />
      <Controller
        control={control}
        name="role"
        render={({ field: { value, onChange } }) => (
          <ChipGroup
            label={t('roles.title')}
            hint={t(`roles.${value}.description`)}
            options={roleSchema.options.map((role) => ({
              value: role,
              label: t(`roles.${role}.name`),
            }))}
            isStretched
            value={value}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="line_ids"
        render={({ field: { value, onChange } }) => (
          <LineChoiceField lineIds={value} onChange={onChange} />
        )}
      />
    </FormScreen>
  );
}
