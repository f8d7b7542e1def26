import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { CustomerNameField } from '@/components/customers/CustomerNameField';
import { translateErrorCode } from '@/i18n/lookups';
import { AliasFields } from './AliasFields';
import { PhoneFields } from './PhoneFields';
import { SiteFields } from './SiteFields';
import { useCustomerForm, type CustomerFormOptions } from './useCustomerForm';

export function CustomerForm(options: CustomerFormOptions): ReactElement {
  const { t } = useTranslation('customers');
  const { control, hasErrors, isSubmitting, submitForm } = useCustomerForm(options);
  const isNew = options.customerId === null;
  return (
    <FormScreen
      title={t(isNew ? 'newCustomer' : 'form.editTitle')}
      footerHint={hasErrors ? t('form.fixErrors') : undefined}
      footer={<Button label={t('form.save')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <CustomerNameField
        control={control}
        name="name"
        autoFocus={options.initialDetails.name === ''}
      />
      <PhoneFields control={control} />
      <FormTextField
        control={control}
        name="email"
        label={t('form.email')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        formatError={translateErrorCode}
      />
      <SiteFields control={control} />
      <AliasFields control={control} />
    </FormScreen>
  );
}
