import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/controls/ChipGroup';
import { TextField } from '@/components/common/forms/TextField';
import { useExclusiveAction } from '@/components/common/forms/useExclusiveAction';
import { BottomSheet } from '@/components/common/overlays/BottomSheet';
import { showToast } from '@/components/common/overlays/toast';
import type { CustomerContact } from '@/components/customers/useCustomerContact';
import { useLastReadMessageId } from '@/components/inbox/useLastReadMessageId';
import { formatDuration } from '@/components/schedule/visitText';
import { useWorkspace } from '@/components/session/contexts';
import { useCommand } from '@/components/session/useCommand';
import { useFormatters } from '@/components/session/useFormatters';
import { useNow } from '@/components/session/useNow';
import { useIsOnline } from '@/components/session/useSyncStatus';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import type { Customer } from '@/domain/documents';
import { getFirstName } from '@/domain/names';
import { MESSAGE_MAX_LENGTH } from '@/domain/texting/queueOutboundMessage';
import { MINUTE_MS } from '@/domain/time';
import { roundUpToMinutes } from '@/domain/visits/visitTime';
import { composeGreeting, getRecipientName } from './composeCustomerText';

const ARRIVAL_PRESETS_MIN = [15, 30, 45];

interface OnMyWaySheetProps {
  isVisible: boolean;
  customer: Customer | null;
  contact: CustomerContact;
  /** The drive from the previous stop; null when it is unknown. */
  driveMin: number | null;
  onClose: () => void;
}

export function OnMyWaySheet({
  isVisible,
  customer,
  contact: { line, number },
  driveMin,
  onClose,
}: OnMyWaySheetProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { organisation, user } = useWorkspace();
  const { formatTime, formatPhone } = useFormatters();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const queueMessage = useCommand(sendMessage);
  const lastReadMessageId = useLastReadMessageId(isVisible && line ? line.id : null, number);
  const [chosenMin, setChosenMin] = useState<number | null>();
  const [editedBody, setEditedBody] = useState<string | null>(null);

  const name = getRecipientName(customer);
  const arrivalMin = chosenMin === undefined ? driveMin : chosenMin;
  const body =
    editedBody ??
    t(arrivalMin === null ? 'customerText.onMyWay' : 'customerText.onMyWayWithArrival', {
      greeting: composeGreeting(customer),
      sender: getFirstName(user.name),
      company: organisation.name,
      time: formatTime(roundUpToMinutes(nowMs + (arrivalMin ?? 0) * MINUTE_MS, 5)),
    });

  function closeSheet(): void {
    onClose();
    setChosenMin(undefined);
    setEditedBody(null);
  }

  const sendText = useExclusiveAction(async () => {
    if (!line || !number) return;
    const clientId = await queueMessage({
      line_id: line.id,
      number,
      body,
      is_time_sensitive: true,
      last_read_message_id: lastReadMessageId,
    });
    if (!clientId) return;
    closeSheet();
    showToast({
      tone: 'success',
      message: isOnline ? t('onMyWay.sending', { name }) : t('onMyWay.queued'),
    });
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('onMyWay.title', { name })}
      subtitle={
        line
          ? t('customerText.from', { line: line.label, number: formatPhone(line.number) })
          : undefined
      }
      isDirty={editedBody !== null}
      onClose={closeSheet}
      footer={
        <Button
          icon="send"
          label={t('onMyWay.send')}
          isDisabled={body.trim() === ''}
          onPress={sendText}
        />
      }
    >
      <TextField
        multiline
        label={t('onMyWay.message')}
        value={body}
        maxLength={MESSAGE_MAX_LENGTH}
        warning={isOnline ? undefined : t('onMyWay.offline')}
        onChangeText={setEditedBody}
      />
      {editedBody === null && (
        <ChipGroup<number | null>
          isStretched
          label={t('onMyWay.arrival')}
          options={[
            ...listArrivalChoices(driveMin).map((minutes) => ({
              value: minutes,
              label: formatDuration(minutes),
            })),
            { value: null, label: t('onMyWay.noArrival') },
          ]}
          value={arrivalMin}
          onChange={setChosenMin}
        />
      )}
    </BottomSheet>
  );
}

/** Returns the known drive followed by longer presets, or the presets alone. */
function listArrivalChoices(driveMin: number | null): number[] {
  if (driveMin === null) return ARRIVAL_PRESETS_MIN;
  return [driveMin, ...ARRIVAL_PRESETS_MIN.filter((minutes) => minutes > driveMin).slice(-2)];
}
