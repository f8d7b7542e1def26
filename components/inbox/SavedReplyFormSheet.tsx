import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { useConfirmDelete } from '@/components/common/overlays/useConfirmDelete';
import { useCommand } from '@/components/session/useCommand';
import { deleteReply, saveReply } from '@/domain/commands/texting/savedReplies';
import { PLACEHOLDERS, savedReplySchema, type SavedReply } from '@/domain/texting/savedReplies';
import { translateErrorCode } from '@/i18n/lookups';

interface SavedReplyFormSheetProps {
  /** Null hides the sheet. A new reply has an empty title. */
  reply: SavedReply | null;
  onClose: () => void;
}

export function SavedReplyFormSheet({ reply, onClose }: SavedReplyFormSheetProps): ReactElement {
  const { t } = useTranslation(['inbox', 'common']);
  const confirmDelete = useConfirmDelete();
  const queueSave = useCommand(saveReply);
  const queueDelete = useCommand(deleteReply);
  const { control, formState, getValues, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(savedReplySchema),
    defaultValues: { title: '', body: '' },
  });
  const isNew = !reply?.title;

  useEffect(() => {
    if (reply) reset({ title: reply.title, body: reply.body });
  }, [reply, reset]);

  const submitForm = handleSubmit(async (values) => {
    if (reply && (await queueSave({ ...values, reply_id: reply.id }))) onClose();
  });

  async function deleteWithConfirmation(): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('savedReplies.deleteTitle'),
      message: t('savedReplies.deleteMessage'),
    });
    if (isConfirmed && reply && (await queueDelete({ reply_id: reply.id }))) onClose();
  }

  function appendPlaceholder(placeholder: string): void {
    const body = `${getValues('body').trimEnd()} ${placeholder}`.trimStart();
    setValue('body', body, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <BottomSheet
      isVisible={reply !== null}
      onClose={onClose}
      isDirty={formState.isDirty}
      title={isNew ? t('savedReplies.add') : t('savedReplies.edit')}
      footer={
        <View className="flex-row gap-2">
          {!isNew && (
            <Button
              label={t('common:actions.delete')}
              variant="subtle"
              tone="danger"
              className="flex-1"
              onPress={deleteWithConfirmation}
            />
          )}
          <Button label={t('common:actions.save')} className="flex-1" onPress={submitForm} />
        </View>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('savedReplies.nameLabel')}
        placeholder={t('savedReplies.namePlaceholder')}
        formatError={translateErrorCode}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('savedReplies.bodyLabel')}
        hint={t('savedReplies.bodyHint', PLACEHOLDERS)}
        multiline
        formatError={translateErrorCode}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {(['customer', 'member'] as const).map((key) => (
          <Button
            key={key}
            label={t(`savedReplies.insert.${key}`)}
            icon="add"
            variant="subtle"
            size="compact"
            onPress={() => appendPlaceholder(PLACEHOLDERS[key])}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
