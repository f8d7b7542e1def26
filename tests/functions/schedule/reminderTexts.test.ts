import { addCustomer } from '@/dev/seed/company';
import { SAMPLE_CUSTOMERS } from '@/dev/seed/sampleCustomers';
import { addVisit } from '@/dev/seed/sampleVisits';
import { getPhoneContactId } from '@/domain/collections/customers';
import { sendMessage } from '@/domain/commands/texting/sendMessage';
import { bookVisit } from '@/domain/commands/visits/bookVisit';
import { rescheduleVisit } from '@/domain/commands/visits/rescheduleVisit';
import { setUpTestServer } from '@/tests/support/testServer';
import { parseTime } from '@/tests/support/visitFixtures';

const backend = setUpTestServer();
const DAY_BEFORE = '2027-01-11';

let company, customer, visit;
beforeEach(async () => {
  ({ company } = backend);
  customer = addCustomer(company.seed, SAMPLE_CUSTOMERS.dana);
  visit = addVisit(company.seed, customer, company.users.luis, { start: parseTime('09:00') });
  await backend.writeSeed();
});

/** Runs the scheduled jobs at `time` on `day`, and returns every reminder so far. */
async function runJobsAt(time: string, day = DAY_BEFORE) {
  backend.setClock(parseTime(time, day));
  await backend.runScheduledJobs();
  return (await backend.list('messages')).filter(({ author }) => author === 'system');
}

function moveVisit(fromTime: string, toTime: string, customerText = null) {
  return backend.execute(company.users.luis, rescheduleVisit, {
    visit_id: visit.id,
    expected_start: parseTime(fromTime),
    start: parseTime(toTime),
    customer_text: customerText,
  });
}

function buildCustomerText(line = company.lines.service) {
  return { line_id: line.id, number: customer.phone, body: 'See you then' };
}

test('reminders are off by default', async () => {
  expect(await runJobsAt('10:00')).toEqual([]);
});

describe('with reminders on', () => {
  beforeEach(() =>
    backend.patch('organisations', company.organisation.id, { reminder_texts_enabled: true }),
  );

  test('the carrier gets one text, from the first line, however often the job runs', async () => {
    await runJobsAt('08:00');
    await runJobsAt('08:01');

    expect(backend.standIns.carrier.messages).toMatchObject([
      {
        from: company.lines.main.number,
        to: customer.phone,
        body: expect.stringContaining('Tue, Jan 12 at 9:00 AM'),
      },
    ]);
  });

  test.each([
    ['07:59', DAY_BEFORE],
    ['21:00', DAY_BEFORE],
    ['10:00', '2027-01-10'],
    ['08:00', '2027-01-12'],
  ])('nothing is sent at %s on %s', async (time, day) => {
    expect(await runJobsAt(time, day)).toEqual([]);
  });

  test('a cancelled visit gets no reminder', async () => {
    await backend.patch('visits', visit.id, { status: 'cancelled' });

    expect(await runJobsAt('10:00')).toEqual([]);
  });

  test('a customer who opted out gets no reminder', async () => {
    await backend.patch('phone_contacts', getPhoneContactId(customer.org_id, customer.phone), {
      opted_out: true,
    });

    expect(await runJobsAt('10:00')).toEqual([]);
  });

  test('the reminder uses the customer’s last line', async () => {
    const lineId = company.lines.service.id;
    await backend.execute(company.users.luis, sendMessage, {
      line_id: lineId,
      number: customer.phone,
      body: 'Hello',
    });

    expect(await runJobsAt('10:00')).toMatchObject([{ line_id: lineId }]);
  });

  test('a customer who has only called is reminded from the line that they called', async () => {
    const lineId = company.lines.service.id;
    company.seed.add('calls', {
      line_id: lineId,
      customer_id: customer.id,
      number: customer.phone,
      direction: 'in',
      status: 'answered',
      started_at: parseTime('07:00', DAY_BEFORE),
    });
    await backend.writeSeed();

    expect(await runJobsAt('10:00')).toMatchObject([{ line_id: lineId }]);
  });

  test('a new time gets a reminder of its own', async () => {
    await runJobsAt('10:00');
    await moveVisit('09:00', '14:00');

    expect((await runJobsAt('10:05'))[1].body).toContain('2:00 PM');
  });

  test('a confirmation text on the day before replaces the reminder', async () => {
    backend.setClock(parseTime('10:00', '2027-01-13'));
    await backend.execute(company.users.luis, bookVisit, {
      visit_id: 'new-visit',
      customer_id: customer.id,
      assignee_id: company.users.luis.id,
      location: { address: customer.address },
      start: parseTime('09:00', '2027-01-14'),
      duration_min: 60,
      customer_text: buildCustomerText(),
    });

    expect(await runJobsAt('10:01', '2027-01-13')).toEqual([]);
  });

  test('a text about a move on the day before replaces the reminder', async () => {
    backend.setClock(parseTime('10:00', DAY_BEFORE));
    await moveVisit('09:00', '14:00', buildCustomerText());

    expect(await runJobsAt('10:01')).toEqual([]);
  });

  test('a text two days before does not replace the reminder', async () => {
    backend.setClock(parseTime('23:00', '2027-01-10'));
    await moveVisit('09:00', '14:00', buildCustomerText());

    expect(await runJobsAt('10:00')).toHaveLength(1);
  });

  test('a text that the member may not send does not replace the reminder', async () => {
    backend.setClock(parseTime('10:00', DAY_BEFORE));
    await moveVisit('09:00', '14:00', buildCustomerText(company.lines.main));

    expect(await runJobsAt('10:01')).toHaveLength(1);
  });

  test('a visit that is moved away and back gets no second reminder', async () => {
    await runJobsAt('10:00');
    await moveVisit('09:00', '14:00');
    await moveVisit('14:00', '09:00');

    expect(await runJobsAt('10:05')).toHaveLength(1);
  });
});
