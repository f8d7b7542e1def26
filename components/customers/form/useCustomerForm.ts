import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StackActionType } from '@react-navigation/native';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '@/components/common/forms/useDiscardConfirmation';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirm } from '@/components/common/overlays/useConfirm';
import { useCreateCustomer } from '@/components/customers/useCreateCustomer';
import { useSession, useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useCommand } from '@/components/session/useCommand';
import { updateCustomer } from '@/domain/commands/customers/updateCustomer';
import { getCustomerFields, type CustomerDetails } from '@/domain/customers/customerDetails';
import {
  createCustomerFormSchema,
  getCustomerFormValues,
  listAddressChanges,
  type CustomerFormValues,
} from '@/domain/customers/customerForm';
import { formatPhoneNumber } from '@/domain/phone';
import { customerByNumberQuery } from '@/services/customers/customers.queries';

export type CustomerFormControl = Control<CustomerFormValues, unknown, CustomerDetails>;

export interface CustomerFormOptions {
  /** Null adds a customer. */
  customerId: string | null;
  initialDetails: CustomerDetails;
}

interface CustomerFormState {
  control: CustomerFormControl;
  hasErrors: boolean;
  isSubmitting: boolean;
  submitForm(): void;
}

export function useCustomerForm({
  customerId,
  initialDetails,
}: CustomerFormOptions): CustomerFormState {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const { country } = useWorkspace().organisation;
  const createCustomer = useCreateCustomer();
  const saveChanges = useCommand(updateCustomer);
  const { control, getValues, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      createCustomerFormSchema(country, customerId ? initialDetails.phones : []),
    ),
    defaultValues: getCustomerFormValues(initialDetails, country),
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);

  /** Saving another customer's number merges the two, which is asked unless they have no name. */
  async function confirmNumber(number: string): Promise<boolean> {
    const owner = await session.runQuery(customerByNumberQuery, number);
    if (!owner?.name || owner.id === customerId) return true;
    return confirm({
      title: t('form.numberTaken.title', { name: owner.name }),
      message: t('form.numberTaken.message', {
        name: owner.name,
        number: formatPhoneNumber(number, country),
      }),
      confirmLabel: t('form.numberTaken.confirm'),
      cancelLabel: t('form.numberTaken.cancel'),
      icon: 'git-merge',
    });
  }

  async function saveCustomer(details: CustomerDetails): Promise<void> {
    for (const number of details.phones) {
      if (!(await confirmNumber(number))) return;
    }
    if (customerId) {
      const input = {
        ...details,
        customer_id: customerId,
        expected: initialDetails,
        address_changes: listAddressChanges(getValues('sites')),
      };
      if (await saveChanges(input)) closeForm(StackActions.pop());
    } else {
      const customer = await createCustomer(getCustomerFields(details));
      if (customer) closeForm(StackActions.replace('Customer', { customerId: customer.id }));
    }
  }

  function closeForm(action: StackActionType): void {
    showToast({ tone: 'success', message: t('form.saved') });
    allowLeaving();
    navigation.dispatch(action);
  }

  return {
    control,
    hasErrors: Object.keys(formState.errors).length > 0,
    isSubmitting: formState.isSubmitting,
    submitForm: () => void handleSubmit(saveCustomer)().catch(showErrorToast),
  };
}
