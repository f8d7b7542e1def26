import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { useRequest } from '@/components/session/useRequest';
import { isLastSalesBoard } from '@/domain/admin/deletionRules';
import { deleteBoard } from '@/domain/requests/admin';
import { countCards } from '@/services/admin/admin.queries';
import type { BoardSectionProps } from './BoardBasicsSection';
import { DeletionSheet } from './DeletionSheet';

export function DeleteBoardSection({ board, boards }: BoardSectionProps): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { send, isPending } = useRequest(deleteBoard);
  const [isConfirming, setIsConfirming] = useState(false);
  const isRequired = isLastSalesBoard(board, boards);
  const destinations = boards
    .filter(({ id }) => id !== board.id)
    .flatMap(({ name, stages }) => stages.map((stage) => ({ ...stage, boardName: name })));

  async function sendDeletion(destinationId: string | null): Promise<object | null> {
    const response = await send({ board_id: board.id, destination_stage_id: destinationId });
    if (response && navigation.isFocused()) navigation.goBack();
    return response;
  }

  return (
    <>
      <RowGroup className="mt-1">
        <ListRow
          icon="trash"
          tone="danger"
          title={t('boards.delete')}
          titleColor="danger"
          subtitle={isRequired && t('errors.last_sales_board')}
          isDisabled={isRequired}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <DeletionSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        name={board.name}
        cardCount={countCards(board.stages)}
        destinations={destinations}
        isPending={isPending}
        onDelete={sendDeletion}
      />
    </>
  );
}
