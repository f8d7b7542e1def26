import { Fragment, type ReactElement } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { AddressField } from '@/components/schedule/AddressField';
import { BLANK_SITE } from '@/domain/customers/customerForm';
import { CUSTOMER_LIST_MAX_LENGTH } from '@/domain/customers/customerInput';
import { translateErrorCode } from '@/i18n/lookups';
import { AddEntryButton, EntryControls } from './EntryControls';
import type { CustomerFormControl } from './useCustomerForm';

export function SiteFields({ control }: { control: CustomerFormControl }): ReactElement {
  const { t } = useTranslation('customers');
  const { fields, append, move, remove } = useFieldArray({ control, name: 'sites' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const position = index + 1;
        const label = index === 0 ? t('form.address') : t('form.otherAddress', { position });
        return (
          <Fragment key={id}>
            <Controller
              control={control}
              name={`sites.${index}.location`}
              render={({ field, fieldState: { error } }) => (
                <AddressField
                  label={label}
                  value={field.value}
                  onChange={field.onChange}
                  error={error?.message && translateErrorCode(error.message)}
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
              )}
            />
            <FormTextField
              control={control}
              name={`sites.${index}.site_notes`}
              label={index === 0 ? t('form.siteNotes') : t('form.otherSiteNotes', { position })}
              placeholder={t('form.siteNotesPlaceholder')}
              multiline
              formatError={translateErrorCode}
            />
          </Fragment>
        );
      })}
      {fields.length < CUSTOMER_LIST_MAX_LENGTH && (
        <AddEntryButton
          label={t('form.addAddress')}
          onPress={() => append(BLANK_SITE, { shouldFocus: false })}
        />
      )}
    </>
  );
}
