import type { ReactElement } from 'react';
import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { FormTextField } from '@/components/common/forms/FormTextField';
import { AddressField } from '@/components/schedule/AddressField';
import { findSite, listCustomerSites } from '@/domain/customers/customerDetails';
import type { Customer } from '@/domain/documents';
import { splitAddress } from '@/domain/visits/locations';
import type { VisitFormValues } from '@/domain/visits/visitForms';
import { getCustomerLocation } from '@/domain/visits/visitSite';
import { translateErrorCode } from '@/i18n/lookups';

interface JobFieldsProps {
  control: Control<VisitFormValues>;
  customer: Customer | null;
}

/** Where the visit is and what the job is. A customer with several addresses gets a chip for each. */
export function JobFields({ control, customer }: JobFieldsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { value: location, onChange } = useController({ control, name: 'location' }).field;
  const errorCode = useFormState({ control }).errors.location?.address?.message;
  const sites = customer ? listCustomerSites(customer) : [];
  return (
    <>
      <AddressField
        value={location}
        error={errorCode && translateErrorCode(errorCode)}
        onChange={onChange}
      />
      {sites.length > 1 && (
        <ChipGroup
          options={sites.map(({ address }) => ({
            value: address,
            label: splitAddress(address).street,
          }))}
          value={findSite(sites, location.address)?.address ?? ''}
          onChange={(address) => onChange(getCustomerLocation(customer, address))}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('booking.job')}
        placeholder={t('booking.jobPlaceholder')}
        icon="construct-outline"
        returnKeyType="done"
        formatError={translateErrorCode}
      />
    </>
  );
}
