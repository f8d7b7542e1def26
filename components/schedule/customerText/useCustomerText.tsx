import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SwitchRow } from '@/components/common/lists/SwitchRow';
import { useCustomerContact } from '@/components/customers/useCustomerContact';
import { useLastReadMessageId } from '@/components/inbox/useLastReadMessageId';
import { useWorkspace } from '@/components/session/contexts';
import { useFormatters } from '@/components/session/useFormatters';
import type { Customer } from '@/domain/documents';
import type { CustomerText } from '@/domain/visits/customerText';
import {
  composeCustomerText,
  getRecipientName,
  type CustomerTextKind,
} from './composeCustomerText';

const SWITCH_LABEL_KEYS = {
  booked: 'booking.confirmation',
  moved: 'reschedule.tell',
  cancelled: 'cancel.tell',
} as const;

interface CustomerTextOffer {
  /** For the command's `customer_text`; null while the switch is off or texting is not possible. */
  text: CustomerText;
  /** The switch, with a preview of the text or the reason why it cannot be sent. */
  control: ReactElement | null;
}

/** Offers to tell `customer` about their visit at `start`. */
export function useCustomerText(
  kind: CustomerTextKind,
  customer: Customer | null,
  start: number,
  { isInitiallyEnabled = false } = {},
): CustomerTextOffer {
  const { t } = useTranslation('schedule');
  const { organisation } = useWorkspace();
  const { formatPhone } = useFormatters();
  const { line, number, textDisabledReason } = useCustomerContact(customer);
  const lastReadMessageId = useLastReadMessageId(line?.id ?? null, number);
  const [isEnabled, setIsEnabled] = useState(isInitiallyEnabled);

  const canSend = line !== null && number !== null && textDisabledReason === null;
  const body = composeCustomerText(kind, customer, start, organisation);
  const text =
    isEnabled && canSend
      ? { line_id: line.id, number, body, last_read_message_id: lastReadMessageId }
      : null;
  const control = customer && (
    <View>
      <SwitchRow
        variant="plain"
        title={t(SWITCH_LABEL_KEYS[kind], { name: getRecipientName(customer) })}
        subtitle={
          canSend
            ? t('customerText.from', { line: line.label, number: formatPhone(line.number) })
            : (textDisabledReason ?? undefined)
        }
        isChecked={text !== null}
        isDisabled={!canSend}
        onChange={setIsEnabled}
      />
      {text && (
        <View className="rounded-bubble bg-accent-subtle px-3.5 py-2.5">
          <AppText variant="subhead">{text.body}</AppText>
        </View>
      )}
    </View>
  );
  return { text, control };
}
