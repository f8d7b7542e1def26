import { randomUUID } from 'node:crypto';
import { getPhoneContactId } from '@/domain/collections/customers';
import { getConversationId } from '@/domain/collections/texting';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { MINUTE_MS } from '@/domain/time';
import { setUpTestServer } from '@/tests/support/testServer';

export const CUSTOMER_NUMBER = '+13035550142';

/** A test server with helpers for one customer on the Main line. Status callbacks are manual. */
export function setUpTextingServer() {
  const backend = setUpTestServer();
  beforeEach(() => {
    backend.standIns.carrier.areCallbacksEnabled = false;
  });
  const listCarrierTexts = () =>
    backend.standIns.carrier.messages.filter(({ to }) => to === CUSTOMER_NUMBER);

  return {
    backend,
    listCarrierTexts,
    listReceivedBodies: () => listCarrierTexts().map(({ body }) => body),
    sendCustomerText: (body, from = CUSTOMER_NUMBER) =>
      backend.standIns.carrier.sendCustomerText({
        from,
        to: backend.company.lines.main.number,
        body,
      }),
    /** Queues a text from Maya, and returns its id. */
    async queueText(body, clientId: string = randomUUID()) {
      const input = { line_id: backend.company.lines.main.id, number: CUSTOMER_NUMBER, body };
      await backend.execute(backend.company.users.maya, sendMessage, input, clientId);
      return clientId;
    },
    /** Advances the clock past every delay and timeout, and runs what is then due. */
    async runDelayedWork() {
      backend.advanceClock(3 * MINUTE_MS);
      await backend.runScheduledJobs();
    },
    getConversation: () =>
      backend.get(
        'conversations',
        getConversationId(backend.company.lines.main.id, CUSTOMER_NUMBER),
      ),
    getContact: () =>
      backend.get(
        'phone_contacts',
        getPhoneContactId(backend.company.organisation.id, CUSTOMER_NUMBER),
      ),
    async listNotifiedLogins(kind) {
      const notifications = await backend.list('notifications');
      return Object.entries(backend.company.users)
        .filter(([, { id }]) =>
          notifications.some((row) => row.kind === kind && row.user_id === id),
        )
        .map(([login]) => login);
    },
  };
}
