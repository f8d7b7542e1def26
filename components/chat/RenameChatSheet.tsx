import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { useCommand } from '@/components/session/useCommand';
import { renameChat } from '@/domain/commands/chat/membership';
import { translateErrorCode } from '@/i18n/lookups';
import type { GroupSheetProps } from './AddMembersSheet';

const formSchema = renameChat.input.pick({ name: true });

export function RenameChatSheet({ chat, isVisible, onClose }: GroupSheetProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const queueRename = useCommand(renameChat);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(formSchema),
    values: { name: chat.name },
    resetOptions: { keepDirtyValues: true },
  });

  function closeSheet(name: string): void {
    reset({ name }, { keepDirtyValues: false });
    onClose();
  }

  const submitForm = handleSubmit(async ({ name }) => {
    if (await queueRename({ chat_id: chat.id, name })) closeSheet(name);
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      isDirty={formState.isDirty}
      onClose={() => closeSheet(chat.name)}
      title={t('details.renameTitle')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        formatError={translateErrorCode}
      />
    </BottomSheet>
  );
}
