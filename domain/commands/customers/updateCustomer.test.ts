import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { addVisit } from '@/dev/seed/sampleVisits';
import { customerByNumberQuery, phoneContactsQuery } from '@/services/customers/customers.queries';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { setNumbersBlocked } from './setNumbersBlocked';
import { updateCustomer } from './updateCustomer';

const NUMBER = '+13035550142';
const SECOND_NUMBER = '+17205558899';
const THIRD_NUMBER = '+15125550167';
const SITE = { address: '2214 Larkmoor Ln', site_notes: 'Gate code 4471' };

let company, dana, phone;
beforeEach(async () => {
  company = buildTestCompany();
  dana = addCustomer(company.seed, { id: 'dana', name: 'Dana', phone: NUMBER, ...SITE });
  phone = await createTestPhone(company);
});

/** Edits the customer from a form that was opened before any other edit. */
async function editCustomer(changes) {
  const expected = { name: 'Dana', phones: [NUMBER], sites: [SITE] };
  await phone.outbox.enqueue(updateCustomer, { customer_id: 'dana', expected, ...changes });
  return (await phone.list('customers'))[0];
}

test('a corrected name leaves no alias', async () => {
  expect(await editCustomer({ name: 'Dana Whitfield' })).toMatchObject({
    name: 'Dana Whitfield',
    aliases: [],
  });
});

test('changed site notes replace the ones that the user saw', async () => {
  const customer = await editCustomer({ sites: [{ ...SITE, site_notes: 'Gate code 9000' }] });

  expect(customer.site_notes).toBe('Gate code 9000');
});

test('the first number becomes the primary one', async () => {
  expect(await editCustomer({ phones: [SECOND_NUMBER, NUMBER] })).toMatchObject({
    phone: SECOND_NUMBER,
    additional_phones: [NUMBER],
  });
});

test('a removed number no longer matches the customer', async () => {
  await editCustomer({ phones: [SECOND_NUMBER] });

  expect(await phone.runQuery(customerByNumberQuery, NUMBER)).toBeNull();
});

test('a removed number stays blocked', async () => {
  await phone.outbox.enqueue(setNumbersBlocked, { numbers: [NUMBER], is_blocked: true });

  await editCustomer({ phones: [] });

  expect(await phone.runQuery(phoneContactsQuery, [NUMBER])).toMatchObject([{ blocked: true }]);
});

test('concurrently added numbers are both kept', async () => {
  await editCustomer({ phones: [NUMBER, SECOND_NUMBER] });

  const customer = await editCustomer({ phones: [NUMBER, THIRD_NUMBER] });

  expect(customer.additional_phones).toEqual([THIRD_NUMBER, SECOND_NUMBER]);
});

test('concurrent additions to site notes are both kept', async () => {
  await editCustomer({ sites: [{ ...SITE, site_notes: 'Gate code 4471\nDog' }] });

  const customer = await editCustomer({
    sites: [{ ...SITE, site_notes: 'Gate code 4471\nPark behind' }],
  });

  expect(customer.site_notes).toBe('Gate code 4471\nPark behind\nDog');
});

test('an edit does not duplicate a site whose notes a teammate changed', async () => {
  await editCustomer({ sites: [{ ...SITE, site_notes: 'Gate code 9000' }] });

  const customer = await editCustomer({ name: 'Dana W', sites: [SITE] });

  expect(customer.additional_addresses).toEqual([]);
});

test("an edit does not restore what a teammate's edit removed", async () => {
  await editCustomer({ phones: [], sites: [] });

  const customer = await editCustomer({ name: 'Dana W', phones: [NUMBER], sites: [SITE] });

  expect(customer).toMatchObject({ phone: null, address: null });
});

test('an invalid number is refused', async () => {
  await expect(editCustomer({ phones: ['12345'] })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('a customer must keep a name or a number', async () => {
  await expect(editCustomer({ name: '', phones: [] })).rejects.toMatchObject({
    code: 'name_or_phone_required',
  });
});

describe('an address change', () => {
  const LOCATION = { address: '2214 Larkmoor Ln, Austin, TX', lat: 30.2561, lng: -97.7632 };
  const CORRECTION = {
    sites: [{ ...SITE, ...LOCATION }],
    address_changes: [{ previous_address: SITE.address, location: LOCATION }],
  };

  function addTeammateVisit(fields = {}) {
    addVisit(company.seed, dana, company.users.luis, { start: Date.now(), ...fields });
    return phone.storeSeed();
  }

  test('reaches every scheduled visit at the previous address', async () => {
    await addTeammateVisit();
    await addTeammateVisit({ address: '2214 larkmoor ln' });

    await editCustomer(CORRECTION);
    await phone.outbox.flush();

    expect(phone.backend.list('visits')).toMatchObject([LOCATION, LOCATION]);
  });

  test("is logged in the visit's history with the member who made it", async () => {
    await addTeammateVisit();

    await editCustomer(CORRECTION);

    expect(await phone.list('history_events')).toMatchObject([
      { kind: 'visit_edited', actor_id: company.users.maya.id },
    ]);
  });

  test.each([
    ['a completed visit', { address: SITE.address, status: 'completed', outcome: 'won' }],
    ['a visit at another address', { address: '9 Elm St' }],
  ])('does not change %s', async (_description, fields) => {
    await addTeammateVisit(fields);

    await editCustomer(CORRECTION);

    expect(await phone.list('visits')).toMatchObject([fields]);
  });

  test('is not inferred from a removed and an added site', async () => {
    await addTeammateVisit();

    await editCustomer({ sites: CORRECTION.sites });

    expect(await phone.list('visits')).toMatchObject([{ address: SITE.address }]);
  });

  test("is ignored unless the new address is one of the customer's", async () => {
    await addTeammateVisit();

    await editCustomer({ address_changes: CORRECTION.address_changes });

    expect(await phone.list('visits')).toMatchObject([{ address: SITE.address }]);
  });

  test('keeps the site notes that a teammate added at the previous address', async () => {
    await editCustomer({ sites: [{ ...SITE, site_notes: 'Gate code 4471\nDog' }] });

    expect(await editCustomer(CORRECTION)).toMatchObject({
      ...LOCATION,
      site_notes: 'Gate code 4471\nDog',
      additional_addresses: [],
    });
  });

  test('receives the site notes that a teammate then saves at the previous address', async () => {
    await editCustomer(CORRECTION);

    const customer = await editCustomer({ sites: [{ ...SITE, site_notes: 'Gate code 9000' }] });

    expect(customer).toMatchObject({
      ...LOCATION,
      site_notes: 'Gate code 9000',
      additional_addresses: [],
    });
  });

  test('is kept when a teammate then removes the previous address', async () => {
    await editCustomer(CORRECTION);

    expect(await editCustomer({ sites: [] })).toMatchObject(LOCATION);
  });
});

test('notes for a site that a teammate replaced with another are kept as an additional address', async () => {
  const newSite = { address: '9 Elm St', site_notes: 'Lockbox' };
  const editedSite = { ...SITE, site_notes: 'Gate code 9000' };
  await editCustomer({ sites: [newSite] });

  expect(await editCustomer({ sites: [editedSite] })).toMatchObject({
    ...newSite,
    additional_addresses: [editedSite],
  });
});
