import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { SelectField } from '@/components/common/forms/SelectField';
import { useDiscardConfirmation } from '@/components/common/forms/useDiscardConfirmation';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { CustomerPickerSheet } from '@/components/customers/CustomerPickerSheet';
import { useCustomer } from '@/components/customers/useCustomer';
import { useFormatters } from '@/components/session/useFormatters';
import { useMemberNames } from '@/components/session/useMemberNames';
import { todoFormSchema, type TodoFormValues } from '@/domain/todos/todoInput';
import { translateErrorCode } from '@/i18n/lookups';
import { DueDateChips } from './DueDateChips';
import { TodoAssigneeSheet } from './TodoAssigneeSheet';

interface TodoFormProps {
  title: string;
  submitLabel: string;
  defaultValues: TodoFormValues;
  /** Resolves with whether the to-do was saved; the screen then closes. */
  onSubmit: (values: TodoFormValues) => Promise<boolean>;
}

export function TodoForm({
  title,
  submitLabel,
  defaultValues,
  onSubmit,
}: TodoFormProps): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { formatCustomerName } = useFormatters();
  const { getFullName } = useMemberNames();
  const [openSheet, setOpenSheet] = useState<'assignee' | 'customer' | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(todoFormSchema),
    defaultValues,
  });
  const { value: assigneeId, onChange: setAssigneeId } = useController({
    control,
    name: 'assignee_id',
  }).field;
  const { value: due, onChange: setDue } = useController({ control, name: 'due' }).field;
  const { value: customerId, onChange: setCustomerId } = useController({
    control,
    name: 'customer_id',
  }).field;
  const customer = useCustomer(customerId);
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);

  const submitForm = handleSubmit(async (values) => {
    if (!(await onSubmit(values))) return;
    allowLeaving();
    navigation.goBack();
  });

  return (
    <FormScreen
      title={title}
      footer={
        <Button
          label={submitLabel}
          isLoading={formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('form.text')}
        placeholder={t('form.textPlaceholder')}
        multiline
        autoFocus={defaultValues.text === ''}
        formatError={translateErrorCode}
      />
      <DueDateChips value={due} onChange={setDue} />
      <SelectField
        label={t('form.assignee')}
        value={getFullName(assigneeId)}
        leading={<Avatar name={getFullName(assigneeId)} size={28} />}
        onPress={() => setOpenSheet('assignee')}
      />
      <SelectField
        label={t('form.optionalCustomer')}
        value={customer && formatCustomerName(customer)}
        placeholder={t('form.customerPlaceholder')}
        icon="person-outline"
        onPress={() => setOpenSheet('customer')}
      />
      {customer && (
        <Button
          variant="text"
          size="compact"
          className="-mt-3 self-end"
          label={t('form.removeCustomer')}
          onPress={() => setCustomerId(null)}
        />
      )}
      <TodoAssigneeSheet
        isVisible={openSheet === 'assignee'}
        value={assigneeId}
        onChange={setAssigneeId}
        onClose={() => setOpenSheet(null)}
      />
      <CustomerPickerSheet
        isVisible={openSheet === 'customer'}
        onSelect={({ id }) => setCustomerId(id)}
        onClose={() => setOpenSheet(null)}
      />
    </FormScreen>
  );
}
