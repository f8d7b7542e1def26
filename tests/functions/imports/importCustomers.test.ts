import { addCustomer } from '@/dev/seed/company';
import { getPhoneContactId } from '@/domain/collections/customers';
import { parseCustomerCsv } from '@/domain/customerCsv';
import { getCustomerDetails } from '@/domain/customers/customerDetails';
import { formatCustomerCsv } from '@/domain/imports/formatCustomerCsv';
import { UnreachableError } from '@/services/api/apiClient';
import { createImportProgress, importNextBatch } from '@/services/imports/import.service';
import { setUpTestServer } from '@/tests/support/testServer';

const NUMBER = '+13035550142';
const DANA_CSV = 'Name,Phone\nDana Whitfield,(303) 555-0142';

const backend = setUpTestServer();

function createApi(user = backend.company.users.maya) {
  return { send: (request, input) => backend.request(user, request, input) };
}

async function importText(text, api = createApi()) {
  const file = parseCustomerCsv(text, 'US');
  let progress = createImportProgress(file);
  while (progress.sentCount < file.customers.length)
    progress = await importNextBatch(api, file, progress);
  return progress;
}

async function storeCustomer(fields) {
  const customer = addCustomer(backend.company.seed, fields);
  await backend.writeSeed();
  return customer;
}

test('one number in two spellings, imported twice, gives one customer and reports the duplicate', async () => {
  const text = `${DANA_CSV}\nDana W,+13035550142`;
  await importText(text);

  const { issues } = await importText(text);

  expect(await backend.list('customers')).toMatchObject([
    { name: 'Dana Whitfield', phone: NUMBER },
  ]);
  expect(issues).toMatchObject([
    { rowNumber: 2, code: 'already_customer' },
    { rowNumber: 3, code: 'duplicate_row' },
  ]);
});

test('a member is refused', async () => {
  await expect(importText(DANA_CSV, createApi(backend.company.users.luis))).rejects.toMatchObject({
    code: 'not_admin',
  });
});

test('a row without a number is recognized after its customer was renamed', async () => {
  const text = 'Name,Email\nDana,dana@example.com';
  await importText(text);
  const [{ id }] = await backend.list('customers');
  await backend.patch('customers', id, { name: 'Dana Whitfield' });

  expect((await importText(text)).importedCount).toBe(0);
});

test('a row without a number matches a customer who was entered by hand', async () => {
  await storeCustomer({ name: 'Dana', email: 'dana@example.com' });

  expect((await importText('Name,Email\nDana,dana@example.com')).importedCount).toBe(0);
});

test('a customer who has only texted gets the imported name', async () => {
  const { id } = await storeCustomer({ name: '', phone: NUMBER });

  await importText(DANA_CSV);

  expect(await backend.list('customers')).toMatchObject([{ id, name: 'Dana Whitfield' }]);
});

test("another customer's number is left out and reported", async () => {
  await storeCustomer({ name: 'Lee', phone: '+17205550188' });

  const { issues } = await importText(`${DANA_CSV};720-555-0188`);

  expect(issues).toMatchObject([{ code: 'phone_in_use', value: '+17205550188' }]);
});

test('importing a number keeps its opt-out', async () => {
  const { seed } = backend.company;
  seed.add('phone_contacts', {
    id: getPhoneContactId(seed.orgId, NUMBER),
    number: NUMBER,
    opted_out: true,
  });
  await backend.writeSeed();

  await importText(DANA_CSV);

  expect(await backend.list('phone_contacts')).toMatchObject([
    { opted_out: true, customer_id: expect.any(String) },
  ]);
});

test('an exported customer is stored unchanged', async () => {
  const details = {
    name: '+Dana',
    email: 'dana@example.com',
    phones: [NUMBER, '+442079460958'],
    sites: ['2214 Larkmoor Ln', '18 Aspen Ct'].map((address) => ({
      address,
      lat: null,
      lng: null,
      site_notes: 'Gate 4471',
    })),
    aliases: ['Dana W'],
  };

  await importText(formatCustomerCsv([{ ...details, id: 'dana' }], 'US'));

  expect((await backend.list('customers')).map(getCustomerDetails)).toEqual([details]);
});

test('a file of more than one batch is imported in full', async () => {
  const lines = Array.from(
    { length: 130 },
    (_, index) => `Customer ${index},303-555-${1000 + index}`,
  );

  await importText(['Name,Phone', ...lines].join('\n'));

  expect(await backend.list('customers')).toHaveLength(130);
});

test('fault: a batch whose response was lost is repeated without duplicates', async () => {
  const failingApi = {
    async send(request, input) {
      await createApi().send(request, input);
      throw new UnreachableError();
    },
  };
  await expect(importText(DANA_CSV, failingApi)).rejects.toThrow(UnreachableError);

  await importText(DANA_CSV);

  expect(await backend.list('customers')).toHaveLength(1);
});
