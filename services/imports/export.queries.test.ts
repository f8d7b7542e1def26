import fc from 'fast-check';
import Papa from 'papaparse';
import { addCustomer, buildTestCompany } from '@/dev/seed/company';
import { addVisit } from '@/dev/seed/sampleVisits';
import { parseCustomerCsv } from '@/domain/customerCsv';
import { formatCustomerCsv } from '@/domain/imports/formatCustomerCsv';
import { createImportedCustomer } from '@/domain/imports/importedCustomer';
import { seedCard } from '@/tests/support/boardFixtures';
import { createTestPhone } from '@/tests/support/createTestPhone';
import { EXPORT_QUERIES } from './export.queries';

let company;
beforeEach(() => {
  company = buildTestCompany();
});

async function exportText(kind) {
  const phone = await createTestPhone(company);
  return phone.runQuery(EXPORT_QUERIES[kind], company.organisation);
}

async function exportRows(kind) {
  return Papa.parse(await exportText(kind), { header: true, skipEmptyLines: true }).data;
}

function addJob(text) {
  const { seed, users } = company;
  const customer = addCustomer(seed, { name: text, address: text, phone: '+442079460958' });
  addVisit(seed, customer, users.luis, { title: text, start: Date.parse('2027-11-08T14:00Z') });
  seedCard(company, {
    stage_entered_at: 0,
    customer_id: customer.id,
    title: text,
    description: text,
    value_cents: 285_050,
  });
}

test('exported customers import back unchanged', async () => {
  const blank = { phone: null, email: null, address: null };
  const customers = [
    { ...blank, name: '=Name Only' },
    {
      name: 'Dana "DW" Whitfield',
      phone: '+13035550142',
      additional_phones: ['+442079460958', '+17205550188'],
      email: 'dana@example.com',
      address: '2214 Larkmoor Ln, Denver',
      site_notes: '- Gate 4471\n- Dog',
      additional_addresses: [{ address: '18 Aspen Ct', lat: null, lng: null, site_notes: 'N/A' }],
      aliases: ['Dana W', 'dw@example.com'],
    },
    { ...blank, name: '', phone: '+15125550167' },
  ];
  for (const customer of customers) addCustomer(company.seed, customer);

  expect(parseCustomerCsv(await exportText('customers'), 'US').customers).toEqual(customers);
});

test('any name, address and note imports back unchanged', () => {
  const text = fc
    .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
    .map((value) => value.trim())
    .filter(Boolean);

  fc.assert(
    fc.property(text, text, text, (name, address, site_notes) => {
      const details = {
        name,
        email: null,
        phones: [],
        aliases: [],
        sites: [{ address, site_notes, lat: null, lng: null }],
      };
      const { customers } = parseCustomerCsv(
        formatCustomerCsv([{ ...details, id: 'id' }], 'US'),
        'US',
      );
      expect(customers).toEqual([createImportedCustomer(details)]);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a merged duplicate is not exported', async () => {
  const dana = addCustomer(company.seed, { name: 'Dana' });
  addCustomer(company.seed, { name: 'Dana W', merged_into_id: dana.id });

  expect(await exportRows('customers')).toMatchObject([{ Name: 'Dana' }]);
});

describe.each(['customers', 'cards', 'visits'])('in the export of %s', (kind) => {
  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
    'no cell of %j runs as a formula',
    async (text) => {
      addJob(text);

      const [row] = await exportRows(kind);

      expect(Object.values(row).filter((cell) => /^\s*[=+@-]/.test(cell))).toEqual([]);
    },
  );
});

test('a card is exported with its stage, owner and value', async () => {
  addJob('Water heater');

  expect(await exportRows('cards')).toMatchObject([
    {
      Title: 'Water heater',
      Stage: company.sales.stages[0].name,
      Owner: 'Maya Torres',
      'Value (USD)': '2850.5',
    },
  ]);
});

test("a visit is exported with its start in the organisation's timezone", async () => {
  addJob('Water heater');

  expect(await exportRows('visits')).toMatchObject([{ Start: '2027-11-08 09:00' }]);
});
