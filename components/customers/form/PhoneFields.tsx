import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { BLANK_PHONE } from '@/domain/customers/customerForm';
import { CUSTOMER_LIST_MAX_LENGTH } from '@/domain/customers/customerInput';
import { translateErrorCode } from '@/i18n/lookups';
import { AddEntryButton, EntryControls } from './EntryControls';
import type { CustomerFormControl } from './useCustomerForm';

export function PhoneFields({ control }: { control: CustomerFormControl }): ReactElement {
  const { t } = useTranslation('customers');
  const { fields, append, move, remove } = useFieldArray({ control, name: 'phones' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const label = index === 0 ? t('form.phone') : t('form.otherPhone', { position: index + 1 });
        return (
          <FormTextField
            key={id}
            control={control}
            name={`phones.${index}.number`}
            label={label}
            icon="call-outline"
            inputMode="tel"
            formatError={translateErrorCode}
            trailing={
              fields.length > 1 ? (
                <EntryControls
                  label={label}
                  isPrimary={index === 0}
                  onMakePrimary={() => move(index, 0)}
                  onRemove={() => remove(index)}
                />
              ) : undefined
            }
          />
        );
      })}
      {fields.length < CUSTOMER_LIST_MAX_LENGTH && (
        <AddEntryButton label={t('form.addPhone')} onPress={() => append(BLANK_PHONE)} />
      )}
    </>
  );
}
