import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { addConversation } from '@/dev/seed/conversations';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { conversationListQuery } from '@/services/inbox/inbox.queries';
import { threadQuery } from '@/services/inbox/thread.queries';
import { createTestPhone } from './createTestPhone';

export const CUSTOMER_NUMBER = '+13035550142';

/** Returns Maya's phone with one conversation on the Main line, which `fields` can change. */
export async function createTextingPhone(fields = {}) {
  const company = buildTestCompany();
  const line = company.lines.main;
  const customer = addCustomer(company.seed, { name: 'Dana Whitfield', phone: CUSTOMER_NUMBER });
  const texts = [{ id: 'question', body: 'Are you open?' }];
  const conversation = addConversation(company.seed, { line, customer, texts, ...fields });
  const phone = await createTestPhone(company);
  return {
    phone,
    company,
    conversation,
    sendText: (body, input = {}) =>
      phone.outbox.enqueue(sendMessage, {
        line_id: line.id,
        number: CUSTOMER_NUMBER,
        body,
        ...input,
      }),
    getThread: (argument = {}) =>
      phone.runQuery(threadQuery, {
        lineId: line.id,
        number: CUSTOMER_NUMBER,
        limit: 30,
        ...argument,
      }),
    listConversations: (argument = {}) =>
      phone.runQuery(conversationListQuery, {
        lineId: null,
        filter: 'all',
        limit: 25,
        ...argument,
      }),
  };
}
