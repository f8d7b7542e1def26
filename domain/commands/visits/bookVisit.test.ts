import { getPhoneContactId } from '@/domain/collections/customers';
import { MINUTE_MS } from '@/domain/time';
import { seedCard } from '@/tests/support/boardFixtures';
import { createVisitPhone } from '@/tests/support/visitPhone';

let company, customer, customerText, enqueueBooking, phone, reconnect;
beforeEach(async () => {
  ({ company, customer, customerText, enqueueBooking, phone, reconnect } =
    await createVisitPhone());
});

async function bookTestVisit(fields = {}) {
  await enqueueBooking(fields);
  return phone.store.read((store) => store.get('visits', 'new-visit'));
}

async function addCard(stageKind: string) {
  const card = seedCard(company, {
    stage_id: company.sales.stages.find((stage) => stage.kind === stageKind).id,
    customer_id: customer.id,
    title: 'Water heater',
  });
  await phone.storeSeed();
  return card;
}

test('a visit belongs to the member who booked it', async () => {
  expect(await bookTestVisit()).toMatchObject({
    owner_id: company.users.luis.id,
    assignee_id: company.users.dev.id,
  });
});

test.each([14, 481])('a duration of %d minutes is refused', async (durationMin) => {
  await expect(bookTestVisit({ duration_min: durationMin })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('an assignee who is not on the team is refused', async () => {
  await expect(bookTestVisit({ assignee_id: 'nobody' })).rejects.toMatchObject({
    code: 'user_inactive',
  });
});

test('a visit links to the open card of its customer', async () => {
  const card = await addCard('open');

  expect((await bookTestVisit()).card_id).toBe(card.id);
});

test('a visit does not link to a won card', async () => {
  await addCard('won');

  expect((await bookTestVisit()).card_id).toBeNull();
});

test('a saved address that is typed differently keeps its coordinates', async () => {
  const visit = await bookTestVisit({ location: { address: ' 2214 larkmoor ln. austin tx ' } });

  expect(visit).toMatchObject({ lat: customer.lat, lng: customer.lng });
});

test('a new address is added to the customer', async () => {
  await bookTestVisit({ location: { address: '9 Ranch Rd' } });

  expect(await phone.list('customers')).toMatchObject([
    { address: customer.address, additional_addresses: [{ address: '9 Ranch Rd' }] },
  ]);
});

test('the confirmation text is queued with the visit', async () => {
  await bookTestVisit({ customer_text: customerText });
  await reconnect();

  expect(phone.backend.list('messages')).toMatchObject([
    { body: 'See you then', status: 'queued' },
  ]);
});

test('a booking that arrives after the visit has ended is saved without its text', async () => {
  await bookTestVisit({ start: Date.now() - 61 * MINUTE_MS, customer_text: customerText });

  await reconnect();

  expect(phone.backend.list('messages')).toEqual([]);
  expect(phone.backend.list('visits').map(({ id }) => id)).toContain('new-visit');
});

test('a visit that has just started gets its confirmation text', async () => {
  await bookTestVisit({ start: Date.now() - 5 * MINUTE_MS, customer_text: customerText });

  await reconnect();

  expect(phone.backend.list('messages')).toHaveLength(1);
});

test('an opt-out while the booking is queued drops the text and keeps the visit', async () => {
  await bookTestVisit({ customer_text: customerText });
  const contactId = getPhoneContactId(company.organisation.id, customer.phone);
  await phone.backend.runTransaction((transaction) =>
    transaction.update('phone_contacts', contactId, { opted_out: true }),
  );

  await reconnect();

  expect(phone.backend.list('messages')).toEqual([]);
  expect(phone.backend.list('visits').map(({ id }) => id)).toContain('new-visit');
});
