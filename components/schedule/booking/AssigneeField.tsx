import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { SelectField } from '@/components/common/forms/SelectField';
import { OptionSheet, type SheetOption } from '@/components/common/overlays/OptionSheet';
import { useMemberNames } from '@/components/session/useMemberNames';
import { useMemberOptions } from '@/components/session/useMemberOptions';

interface AssigneeFieldProps {
  label: string;
  assigneeId: string | null;
  /** Adds an option with this label, whose value is null. */
  nullLabel?: string;
  onChange: (assigneeId: string | null) => void;
}

export function AssigneeField({
  label,
  assigneeId,
  nullLabel,
  onChange,
}: AssigneeFieldProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { getFullName } = useMemberNames();
  const [isPicking, setIsPicking] = useState(false);
  const memberOptions = useMemberOptions();
  const options: SheetOption<string | null>[] = nullLabel
    ? [{ value: null, label: nullLabel, icon: 'person-outline' }, ...memberOptions]
    : memberOptions;
  return (
    <>
      <SelectField
        label={label}
        value={options.find(({ value }) => value === assigneeId)?.label ?? getFullName(assigneeId)}
        icon={assigneeId === null ? 'person-outline' : undefined}
        leading={assigneeId !== null && <Avatar name={getFullName(assigneeId)} size={30} />}
        onPress={() => setIsPicking(true)}
      />
      <OptionSheet
        isVisible={isPicking}
        title={t('booking.assigneeTitle')}
        options={options}
        value={assigneeId}
        onChange={onChange}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
