import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { SAMPLE_CUSTOMERS } from '@/dev/seed/sampleCustomers';
import { addVisit } from '@/dev/seed/sampleVisits';
import { bookVisit } from '@/domain/commands/visits/bookVisit';
import { rescheduleVisit } from '@/domain/commands/visits/rescheduleVisit';
import { HOUR_MS } from '@/domain/time';
import { createTestPhone } from './createTestPhone';
import { parseFutureTime } from './visitFixtures';

/** Returns Luis's offline phone, with a future 11:30 visit to Dana that Grace booked for him. */
export async function createVisitPhone(visitFields = {}) {
  const company = buildTestCompany();
  const { luis, grace } = company.users;
  const customer = addCustomer(company.seed, SAMPLE_CUSTOMERS.dana);
  const visit = addVisit(company.seed, customer, luis, {
    start: parseFutureTime('11:30'),
    owner_id: grace.id,
    ...visitFields,
  });
  const phone = await createTestPhone(company, luis);
  phone.backend.isReachable = false;

  return {
    company,
    customer,
    visit,
    phone,
    customerText: {
      line_id: company.lines.service.id,
      number: customer.phone,
      body: 'See you then',
    },
    /** Books a 15:00 visit to Dana for Dev, with the id `new-visit`. */
    enqueueBooking: (fields = {}) =>
      phone.outbox.enqueue(bookVisit, {
        visit_id: 'new-visit',
        customer_id: customer.id,
        assignee_id: company.users.dev.id,
        location: { address: customer.address },
        start: parseFutureTime('15:00'),
        duration_min: 60,
        ...fields,
      }),
    /** Moves the visit an hour later. */
    async enqueueReschedule(customerText) {
      const { start } = await phone.store.read((store) => store.get('visits', visit.id));
      return phone.outbox.enqueue(rescheduleVisit, {
        visit_id: visit.id,
        expected_start: start,
        start: start + HOUR_MS,
        customer_text: customerText,
      });
    },
    /** Changes the visit on the server, as a teammate would. */
    updateOnServer: (changes) =>
      phone.backend.runTransaction((transaction) =>
        transaction.update('visits', visit.id, changes),
      ),
    async reconnect() {
      await phone.outbox.flush();
      phone.backend.isReachable = true;
      await phone.outbox.flush();
    },
  };
}
