import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { Field } from '@/components/common/forms/Field';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import type { CustomerFormControl } from './useCustomerForm';

export function AliasFields({ control }: { control: CustomerFormControl }): ReactElement | null {
  const { t } = useTranslation('customers');
  const { value: aliases, onChange } = useController({ control, name: 'aliases' }).field;
  if (aliases.length === 0) return null;
  return (
    <Field label={t('page.aliases')} hint={t('form.aliasesHint')}>
      <RowGroup>
        {aliases.map((alias) => (
          <ListRow
            key={alias}
            title={alias}
            trailingControl={
              <IconButton
                variant="text"
                icon="close"
                label={t('form.removeEntry', { label: alias })}
                onPress={() => onChange(aliases.filter((value) => value !== alias))}
              />
            }
          />
        ))}
      </RowGroup>
    </Field>
  );
}
