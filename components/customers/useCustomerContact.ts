import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { useStartCall } from '@/components/calls/useStartCall';
import { useWorkspace } from '@/components/session/contexts';
import { useLocalQuery } from '@/components/session/useLocalQuery';
import { selectContactChannel, type ContactChannel } from '@/domain/customers/contactChannel';
import { listCustomerNumbers } from '@/domain/customers/customerDetails';
import type { Customer, PhoneContact } from '@/domain/documents';
import { getSendRestriction } from '@/domain/texting/sendRestriction';
import { translateErrorCode } from '@/i18n/lookups';
import { lastContactQuery, phoneContactsQuery } from '@/services/customers/customers.queries';

export interface CustomerContact extends ContactChannel {
  /** Consent and blocking for each of the customer's numbers. */
  phoneContacts: PhoneContact[];
  /** In the user's words; null when calling is possible. */
  callDisabledReason: string | null;
  /** In the user's words; null when a text can be sent. */
  textDisabledReason: string | null;
  call(options?: { number?: string }): void;
  openConversation(options?: { number?: string; suggestedText?: string }): void;
}

export function useCustomerContact(
  customer: Pick<Customer, 'id' | 'phone' | 'additional_phones'> | null | undefined,
): CustomerContact {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const startCall = useStartCall();
  const { myLines } = useWorkspace();
  const numbers = customer ? listCustomerNumbers(customer) : [];
  const { currentData: lastContact } = useLocalQuery(lastContactQuery, customer?.id ?? skipToken);
  const { currentData: phoneContacts = [] } = useLocalQuery(phoneContactsQuery, numbers);

  const { line, number } = selectContactChannel(numbers, myLines, lastContact ?? null);
  const phoneContact = phoneContacts.find((contact) => contact.number === number) ?? null;
  const sendRestriction = number ? getSendRestriction(number, phoneContact) : null;

  function getDisabledReason(): string | null {
    if (!number) return t('contact.noNumber');
    return line ? null : t('contact.noLine');
  }

  return {
    line,
    number,
    phoneContacts,
    callDisabledReason: getDisabledReason(),
    textDisabledReason:
      getDisabledReason() ?? (sendRestriction && translateErrorCode(sendRestriction)),
    call(options) {
      if (!customer || !line || !number) return;
      startCall({ number: options?.number ?? number, lineId: line.id, customerId: customer.id });
    },
    openConversation(options) {
      if (!line || !number) return;
      navigation.navigate('Conversation', { lineId: line.id, number, ...options });
    },
  };
}
