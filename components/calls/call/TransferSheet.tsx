import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/indicators/Spinner';
import { ListRow } from '@/components/common/lists/ListRow';
import { RowGroup } from '@/components/common/lists/RowGroup';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { EmptyState } from '@/components/common/states/EmptyState';
import { ErrorState } from '@/components/common/states/ErrorState';
import { useServices } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { lineTeammatesQuery } from '@/services/calls/callScreen.queries';
import type { PhoneCall } from '@/services/calls/callState';

interface TransferSheetProps {
  call: PhoneCall;
  isVisible: boolean;
  onClose: () => void;
}

export function TransferSheet({ call, ...sheetProps }: TransferSheetProps): ReactElement {
  const { t } = useTranslation('calls');
  const { controller } = useServices().calls;
  const { data: teammates, isError, refetch } = useLocalQuery(lineTeammatesQuery, call.line.id);
  const [pendingUserId, setPendingUserId] = useState<string | null>(null);

  async function transferTo(userId: string): Promise<void> {
    setPendingUserId(userId);
    await controller.transferCall(call.id, userId).catch(showErrorToast);
    setPendingUserId(null);
  }

  return (
    <BottomSheet {...sheetProps} title={t('transfer.title')} subtitle={t('transfer.subtitle')}>
      {isError && <ErrorState isCompact onRetry={refetch} />}
      {teammates?.length === 0 && (
        <EmptyState isCompact illustration="customers" title={t('transfer.empty')} />
      )}
      <RowGroup variant="plain" className="-mt-2">
        {teammates?.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            aria-label={t('transfer.toName', { name })}
            leading={<Avatar name={name} />}
            trailing={
              pendingUserId === id ? <Spinner /> : <Icon name="arrow-redo" color="accent" />
            }
            isDisabled={pendingUserId !== null}
            onPress={() => void transferTo(id)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
