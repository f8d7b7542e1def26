import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoardPickerSheet } from '@/components/board/BoardPickerSheet';
import type { NewLeadParams } from '@/components/board/routes';
import { Button } from '@/components/common/Button';
import { SelectField } from '@/components/common/forms/SelectField';
import { useDiscardConfirmation } from '@/components/common/forms/useDiscardConfirmation';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { playHaptic } from '@/components/common/theme/haptics';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { createLeadFormSchema } from '@/domain/board/cardForms';
import { getFirstStage } from '@/domain/board/stages';
import { createLead } from '@/domain/commands/board/createLead';
import type { Customer } from '@/domain/documents';
import { formatPhoneNumber } from '@/domain/phone';
import type { BoardRow } from '@/services/board/boardRows';
import { CardFields } from './CardFields';
import { LeadContactFields } from './LeadContactFields';
import { getSaveHint } from './getSaveHint';

interface LeadFormProps {
  boards: BoardRow[];
  defaultBoard: BoardRow;
  /** The customer of the conversation or call from which the form was opened. */
  customer: Customer | null;
  params: NewLeadParams;
  onSaved: (cardId: string) => void;
}

export function LeadForm({
  boards,
  defaultBoard,
  customer,
  params,
  onSaved,
}: LeadFormProps): ReactElement {
  const { t } = useTranslation('board');
  const { country } = useWorkspace().organisation;
  const queueLead = useCommand(createLead);
  const [boardId, setBoardId] = useState(defaultBoard.id);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const board = boards.find(({ id }) => id === boardId) ?? defaultBoard;
  const form = useForm({
    resolver: zodResolver(createLeadFormSchema(country)),
    mode: 'onTouched',
    defaultValues: {
      name: customer?.name ?? '',
      phone: formatPhoneNumber(params.number ?? customer?.phone ?? '', country),
      email: customer?.email ?? '',
      source: params.source ?? null,
      description: params.description ?? '',
      value_cents: '',
    },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { allowLeaving } = useDiscardConfirmation(isDirty);

  const saveLead = form.handleSubmit(async (values) => {
    // A typed number identifies the customer, unless it is the first number of `customer`.
    const customerId = values.phone && customer?.phone ? null : customer?.id;
    const cardId = await queueLead({ ...values, board_id: board.id, customer_id: customerId });
    if (!cardId) return;
    playHaptic('success');
    allowLeaving();
    onSaved(cardId);
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('form.newLead')}
        footerHint={getSaveHint(errors)}
        footer={
          <Button
            label={t('form.saveLead')}
            isLoading={isSubmitting}
            onPress={() => void saveLead()}
          />
        }
      >
        <LeadContactFields />
        <CardFields />
        <SelectField
          label={t('form.board')}
          icon="board-outline"
          value={board.name}
          detail={getFirstStage(board.stages)?.name}
          onPress={() => setIsPickerVisible(true)}
        />
      </FormScreen>
      <BoardPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        boards={boards}
        value={board.id}
        onChange={setBoardId}
      />
    </FormProvider>
  );
}
