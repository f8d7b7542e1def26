import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoBoardsState } from '@/components/board/NoBoardsState';
import { FormScreen } from '@/components/common/layout/FormScreen';
import { ErrorState } from '@/components/common/states/ErrorState';
import { ListSkeleton } from '@/components/common/states/ListSkeleton';
import { useCustomer } from '@/components/customers/useCustomer';
import type { ScreenProps } from '@/components/navigation/routes';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { useIsLoaded } from '@/components/session/useSyncStatus';
import { boardListQuery } from '@/services/board/board.queries';
import { findSalesBoard } from '@/services/board/boardRows';
import { LeadForm } from './LeadForm';

export function NewLeadScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'NewLead'>): ReactElement {
  const { t } = useTranslation('board');
  const isLoaded = useIsLoaded();
  const { data: boards, isError, refetch } = useLocalQuery(boardListQuery);
  const customer = useCustomer(params.customerId ?? null);
  const defaultBoard = boards && (findSalesBoard(boards) ?? boards[0]);

  if (boards && defaultBoard && customer !== undefined) {
    return (
      <LeadForm
        boards={boards}
        defaultBoard={defaultBoard}
        customer={customer}
        params={params}
        onSaved={(cardId) => navigation.replace('Card', { cardId })}
      />
    );
  }

  function renderState(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    return isLoaded && boards?.length === 0 ? (
      <NoBoardsState />
    ) : (
      <ListSkeleton hasMargin={false} />
    );
  }
  return <FormScreen title={t('form.newLead')}>{renderState()}</FormScreen>;
}
