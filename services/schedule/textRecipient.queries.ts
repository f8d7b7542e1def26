import { getPhoneContactId } from '@/domain/collections/customers';
import { getConversationId } from '@/domain/collections/texting';
import { selectContactChannel } from '@/domain/customers/contactChannel';
import { listCustomerNumbers } from '@/domain/customers/customerDetails';
import type { Customer, PhoneLine } from '@/domain/documents';
import { getSendRestriction } from '@/domain/texting/sendRestriction';
import { lastContactQuery } from '@/services/customers/customers.queries';
import { defineQuery } from '@/services/store/defineQuery';

/** The line and number on which the user can text `customer`; null if there is none. */
export const textRecipientQuery = defineQuery({
  name: 'textRecipient',
  tables: [...lastContactQuery.tables, 'phone_contacts'],
  async run(context, { customer, myLines }: { customer: Customer; myLines: PhoneLine[] }) {
    const lastContact = await lastContactQuery.run(context, customer.id);
    const { line, number } = selectContactChannel(
      listCustomerNumbers(customer),
      myLines,
      lastContact,
    );
    if (!line || !number) return null;
    const contact = await context.store.get(
      'phone_contacts',
      getPhoneContactId(context.orgId, number),
    );
    if (getSendRestriction(number, contact)) return null;
    const conversationId = getConversationId(line.id, number);
    const conversation = await context.store.get('conversations', conversationId);
    return {
      line_id: line.id,
      number,
      last_read_message_id: conversation?.last_inbound_message_id ?? null,
    };
  },
});
