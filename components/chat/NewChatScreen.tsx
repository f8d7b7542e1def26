import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { useDiscardConfirmation } from '@/components/common/forms/useDiscardConfirmation';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { SectionHeader } from '@/components/common/lists/SectionHeader';
import { EmptyState } from '@/components/common/states/EmptyState';
import type { ScreenProps } from '@/components/navigation/routes';
import { useTeammates } from '@/components/session/useTeammates';
import { chatNameSchema } from '@/domain/commands/chat/membership';
import { translateErrorCode } from '@/i18n/lookups';
import { TeammatePicker } from './TeammatePicker';
import { useStartChat } from './useStartChat';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation('chat');
  const teammates = useTeammates();
  const startChat = useStartChat();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(chatNameSchema),
    defaultValues: { name: '' },
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);
  const { length: count } = selectedIds;
  const isGroup = count > 1 || formState.isDirty;

  const submitForm = handleSubmit(async ({ name }) => {
    const chatId = await startChat(selectedIds, name);
    if (!chatId) return;
    allowLeaving();
    navigation.replace('TeamChat', { chatId });
  });

  if (teammates.length === 0) {
    return (
      <FormScreen title={t('new.title')}>
        <EmptyState
          illustration="customers"
          title={t('new.emptyTitle')}
          message={t('new.emptyMessage')}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={t('new.title')}
      footerHint={count === 0 ? t('new.hint') : t('teamOnly')}
      footer={
        <Button
          label={isGroup ? t('new.createGroup') : t('new.start')}
          isDisabled={count === 0}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <SectionHeader
        title={t('new.teammates')}
        detail={count > 0 ? t('new.selectedCount', { count }) : undefined}
      />
      <TeammatePicker teammates={teammates} selectedIds={selectedIds} onChange={setSelectedIds} />
      {isGroup && (
        <FormTextField
          control={control}
          name="name"
          label={t('name.optionalLabel')}
          placeholder={t('name.placeholder')}
          icon="people-outline"
          returnKeyType="done"
          formatError={translateErrorCode}
        />
      )}
    </FormScreen>
  );
}
