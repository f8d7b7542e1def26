import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { SelectField } from '@/components/common/forms/SelectField';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { OptionSheet } from '@/components/common/overlays/OptionSheet';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useMemberOptions } from '@/components/session/useMemberOptions';
import { useRequest } from '@/components/session/useRequest';
import type { User } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { deactivateMember } from '@/domain/requests/admin';
import { joinDetails } from '@/i18n/joinDetails';
import { openWorkCountsQuery } from '@/services/admin/admin.queries';

interface DeactivateSheetProps {
  member: User;
  isVisible: boolean;
  onClose: () => void;
}

export function DeactivateSheet({ member, ...sheetProps }: DeactivateSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const { user } = useWorkspace();
  const options = useMemberOptions().filter(({ value }) => value !== member.id);
  const { data: counts } = useLocalQuery(openWorkCountsQuery, member.id);
  const { send, isPending } = useRequest(deactivateMember);
  const [successorId, setSuccessorId] = useState(user.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const name = getFirstName(member.name);

  async function submitDeactivation(): Promise<void> {
    if (await send({ user_id: member.id, successor_id: successorId })) sheetProps.onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('deactivation.title', { name })}
      footer={
        <Button
          label={t('deactivation.confirm', { name })}
          tone="danger"
          isLoading={isPending}
          onPress={submitDeactivation}
        />
      }
    >
      <AppText color="textSecondary">{t('deactivation.message')}</AppText>
      <SelectField
        label={t('deactivation.successor')}
        icon="person-outline"
        value={options.find(({ value }) => value === successorId)?.label}
        hint={
          counts &&
          joinDetails(
            t('deactivation.visitCount', { count: counts.visitCount }),
            t('deactivation.todoCount', { count: counts.todoCount }),
            t('boards.cardCount', { count: counts.cardCount }),
          )
        }
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('deactivation.successor')}
        options={options}
        value={successorId}
        onChange={setSuccessorId}
      />
    </BottomSheet>
  );
}
