import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/common/forms/Field';
import { CheckRow } from '@/components/common/lists/CheckRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';

interface LineChoiceFieldProps {
  lineIds: string[];
  onChange: (lineIds: string[]) => void;
}

export function LineChoiceField({ lineIds, onChange }: LineChoiceFieldProps): ReactElement | null {
  const { t } = useTranslation('settings');
  const { lines } = useWorkspace();
  const { formatPhone } = useFormatters();
  if (lines.length === 0) return null;
  return (
    <Field label={t('lines.title')} hint={t('invitation.linesHint')}>
      <RowGroup variant="plain">
        {lines.map(({ id, label, number }) => (
          <CheckRow
            key={id}
            icon="call"
            title={label}
            subtitle={formatPhone(number)}
            isChecked={lineIds.includes(id)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...lineIds, id] : lineIds.filter((lineId) => lineId !== id))
            }
          />
        ))}
      </RowGroup>
    </Field>
  );
}
