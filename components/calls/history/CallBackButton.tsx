import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartCall } from '@/components/calls/useStartCall';
import { IconButton } from '@/components/common/IconButton';
import type { Call } from '@/domain/documents';

interface CallBackButtonProps {
  call: Call;
  name: string;
  isProminent: boolean;
}

/** Renders nothing for a withheld number. */
export function CallBackButton({
  call,
  name,
  isProminent,
}: CallBackButtonProps): ReactElement | null {
  const { t } = useTranslation('calls');
  const startCall = useStartCall();
  const { number } = call;
  if (!number) return null;
  return (
    <IconButton
      icon={isProminent ? 'call' : 'call-outline'}
      label={t('actions.callName', { name })}
      variant={isProminent ? 'subtle' : 'text'}
      tone={isProminent ? 'success' : 'neutral'}
      onPress={() => startCall({ number, lineId: call.line_id, customerId: call.customer_id })}
    />
  );
}
