import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { useDiscardConfirmation } from '@/components/common/forms/useDiscardConfirmation';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { useCommand } from '@/components/session/useCommand';
import { editCardFormSchema, getEditCardFormValues } from '@/domain/board/cardForms';
import { EDITABLE_CARD_FIELDS, updateCard } from '@/domain/commands/board/updateCard';
import type { Card } from '@/domain/documents';
import { translateErrorCode } from '@/i18n/lookups';
import { CardCustomerField } from './CardCustomerField';
import { CardFields } from './CardFields';
import { CardOwnerField } from './CardOwnerField';
import { getSaveHint } from './getSaveHint';

export function EditCardForm({ card, onSaved }: { card: Card; onSaved: () => void }): ReactElement {
  const { t } = useTranslation('board');
  const queueUpdate = useCommand(updateCard);
  const form = useForm({
    resolver: zodResolver(editCardFormSchema),
    mode: 'onTouched',
    defaultValues: getEditCardFormValues(card),
  });
  const { dirtyFields, errors, isDirty, isSubmitting } = form.formState;
  const { allowLeaving } = useDiscardConfirmation(isDirty);

  const saveCard = form.handleSubmit(async (values) => {
    const changedFields = EDITABLE_CARD_FIELDS.filter((field) => dirtyFields[field]);
    const changes = Object.fromEntries(changedFields.map((field) => [field, values[field]]));
    if (isDirty && !(await queueUpdate({ ...changes, card_id: card.id }))) return;
    allowLeaving();
    onSaved();
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('card.edit')}
        footerHint={getSaveHint(errors)}
        footer={
          <Button
            label={t('form.saveChanges')}
            isLoading={isSubmitting}
            onPress={() => void saveCard()}
          />
        }
      >
        <FormTextField
          control={form.control}
          name="title"
          label={t('form.title')}
          formatError={translateErrorCode}
        />
        <CardCustomerField />
        <CardFields />
        <CardOwnerField />
      </FormScreen>
    </FormProvider>
  );
}
