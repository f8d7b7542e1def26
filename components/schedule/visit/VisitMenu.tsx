import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { ActionSheet, type SheetAction } from '@/components/common/overlays/ActionSheet';
import { showToast } from '@/components/common/overlays/toast';
import { useConfirmDelete } from '@/components/common/overlays/useConfirmDelete';
import type { VisitProps } from '@/components/schedule/VisitLoader';
import { getRebookParams } from '@/components/schedule/getRebookParams';
import { useVisitFormatters } from '@/components/schedule/useVisitFormatters';
import { useSession, useWorkspace } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useCommand } from '@/components/session/useCommand';
import { useMemberNames } from '@/components/session/useMemberNames';
import { deleteVisit } from '@/domain/commands/visits/deleteVisit';
import { removeOutcome } from '@/domain/commands/visits/removeOutcome';
import { filesQuery } from '@/services/files/files.queries';
import { outcomeDetailsQuery } from '@/services/schedule/visits.queries';

export function VisitMenu({ visit }: VisitProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const { user } = useWorkspace();
  const { formatVisitCustomer, formatVisitDayAndTime } = useVisitFormatters();
  const { getFullName } = useMemberNames();
  const confirmDelete = useConfirmDelete();
  const queueDeletion = useCommand(deleteVisit);
  const queueOutcomeRemoval = useCommand(removeOutcome);
  const [isOpen, setIsOpen] = useState(false);

  async function deleteWithConfirmation(): Promise<void> {
    const { files } = await session.runQuery(filesQuery, { visit_id: visit.id });
    const input = {
      visit_id: visit.id,
      expected: visit,
      expected_details: visit.outcome && (await session.runQuery(outcomeDetailsQuery, visit)),
      expected_photo_ids: files.map(({ id }) => id),
    };
    const isConfirmed = await confirmDelete({
      title: t('delete.title'),
      message: t('delete.message'),
    });
    if (!isConfirmed || !(await queueDeletion(input))) return;
    navigation.goBack();
    showToast({ message: t('delete.saved') });
  }

  async function reopenVisit(): Promise<void> {
    if (!visit.outcome) return;
    const clientId = await queueOutcomeRemoval({
      visit_id: visit.id,
      expected_outcome: visit.outcome,
      expected_details: await session.runQuery(outcomeDetailsQuery, visit),
    });
    if (clientId) showToast({ message: t('outcome.removed') });
  }

  const ownerOnlyProps = visit.owner_id !== user.id && {
    isDisabled: true,
    subtitle: t('delete.ownerOnly', { name: getFullName(visit.owner_id) }),
  };
  const actions: (SheetAction | null)[] = [
    {
      icon: 'calendar',
      tone: 'info',
      label: t('visit.bookAgain'),
      onPress: () => navigation.navigate('NewVisit', getRebookParams(visit)),
    },
    visit.outcome && {
      icon: 'arrow-undo',
      label: t('outcome.remove'),
      subtitle: t('outcome.removeDetail'),
      onPress: () => reopenVisit().catch(showErrorToast),
    },
    {
      ...ownerOnlyProps,
      icon: 'create',
      label: t('edit.action'),
      onPress: () => navigation.navigate('EditVisit', { visitId: visit.id }),
    },
    {
      ...ownerOnlyProps,
      icon: 'trash',
      label: t('delete.action'),
      isDestructive: true,
      onPress: () => deleteWithConfirmation().catch(showErrorToast),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="header"
        label={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={formatVisitCustomer(visit)}
        subtitle={formatVisitDayAndTime(visit)}
        actions={actions.filter((action) => action !== null)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
