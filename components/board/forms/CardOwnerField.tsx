import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { SelectField } from '@/components/common/forms/SelectField';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { useWorkspace } from '@/components/session/contexts';
import { useMemberNames } from '@/components/session/useMemberNames';
import type { EditCardFormValues } from '@/domain/board/cardForms';

export function CardOwnerField(): ReactElement {
  const { t } = useTranslation('board');
  const { user, users } = useWorkspace();
  const {
    field: { value: ownerId, onChange },
  } = useController<EditCardFormValues, 'owner_id'>({ name: 'owner_id' });
  const ownerName = useMemberNames().getFullName(ownerId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const options = users
    .filter((member) => member.is_active)
    .map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} /> }));
  return (
    <>
      <SelectField
        label={t('form.owner')}
        leading={<Avatar name={ownerName} size={28} />}
        value={ownerName}
        warning={ownerId === user.id ? undefined : t('form.ownerWarning', { name: ownerName })}
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('form.owner')}
        options={options}
        value={ownerId}
        onChange={onChange}
      />
    </>
  );
}
