import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientHeader } from '@/components/common/layout/GradientHeader';
import type { ScreenProps } from '@/components/navigation/routes';
import { AdminLayout } from '@/components/settings/AdminLayout';
import { BoardBasicsSection } from './BoardBasicsSection';
import { DeleteBoardSection } from './DeleteBoardSection';
import { StagesSection } from './StagesSection';

export function BoardSettingsScreen({ route }: ScreenProps<'BoardSettings'>): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <AdminLayout header={<GradientHeader title={t('boards.edit')} />}>
      {({ boards }) => {
        const board = boards.find(({ id }) => id === route.params.boardId);
        return (
          board && (
            <>
              <BoardBasicsSection board={board} boards={boards} />
              <StagesSection board={board} />
              <DeleteBoardSection board={board} boards={boards} />
            </>
          )
        );
      }}
    </AdminLayout>
  );
}
