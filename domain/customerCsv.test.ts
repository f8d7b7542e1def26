import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { parseCustomerCsv } from './customerCsv';
import { importedCustomerSchema } from './imports/importedCustomer';

const DANA = { name: 'Dana Whitfield', phone: '+13035550142', email: null, address: null };

function parseLines(...lines: string[]) {
  return parseCustomerCsv(lines.join('\n'), 'US');
}

function parseExport(name: string) {
  return parseCustomerCsv(readFileSync(`tests/fixtures/contactExports/${name}.csv`, 'utf8'), 'US');
}

describe('exports', () => {
  test.each(['google', 'googleOld', 'outlook', 'jobber', 'housecallPro', 'quickBooks'])(
    'the %s export gives the name, mobile number, e-mail and address of each customer',
    (name) => {
      expect(parseExport(name).customers.slice(0, 3)).toMatchObject([
        {
          ...DANA,
          email: 'dana@example.com',
          address: '2214 Larkmoor Ln, Denver, CO 80205',
          additional_phones: ['+17205550188'],
        },
        {
          name: "José O'Neil",
          phone: '+16175550119',
          email: null,
          address: '77 Quarry Bend, Boston, MA 02134',
        },
        {
          name: 'Bell & Sons, Inc.',
          phone: '+13035550167',
          email: 'office@bell.example',
          address: null,
        },
      ]);
    },
  );

  test.each(['google', 'outlook', 'jobber', 'quickBooks'])(
    'the fax number in the %s export is left out',
    (name) => {
      expect(JSON.stringify(parseExport(name).customers)).not.toContain('+16175550199');
    },
  );

  test('a second Jobber property becomes a second address', () => {
    expect(parseExport('jobber').customers[0].additional_addresses).toMatchObject([
      { address: '18 Aspen Ct, Unit 4, Golden, CO 80401' },
    ]);
  });

  test('a customer marked Do Not Service is skipped', () => {
    expect(parseExport('housecallPro').errors).toEqual([
      { code: 'do_not_service', rowNumber: 5, customerName: 'Rex Doyle' },
    ]);
  });

  test('the title and footer of a QuickBooks report are not reported as rows', () => {
    expect(parseExport('quickBooks')).toMatchObject({ errors: [], rowNumbers: [5, 6, 7, 8] });
  });

  test('a QuickBooks sub-customer is named after its parent', () => {
    expect(parseExport('quickBooks').customers[3].name).toBe('Bell & Sons, Inc. – Warehouse');
  });
});

describe('files as people save them', () => {
  test.each([
    ['semicolons', 'Name;Phone\nDana Whitfield;303-555-0142'],
    ['tabs', 'Name\tPhone\nDana Whitfield\t303-555-0142'],
    ['a separator hint', 'sep=;\nName;Phone\nDana Whitfield;303-555-0142'],
    ['a byte order mark', '\ufeff"Name","Phone"\nDana Whitfield,303-555-0142'],
    ['mixed line endings', 'Name,Phone\r\n\rDana Whitfield,303-555-0142\n'],
    ['other header spellings', ' FULL_NAME ,phoneNumber\nDana Whitfield,303-555-0142'],
    ['title rows', 'Customer\nJuniper, Inc.\n\nName;Phone\nDana Whitfield;303-555-0142'],
    ['empty rows', 'Name,Phone\n,\n \nDana Whitfield,303-555-0142\n,\n'],
    ['a repeated header', 'Name,Phone\nDana Whitfield,303-555-0142\nName,Phone'],
    ['a "Customer #" column', 'Customer #,Name,Phone #\n1001,Dana Whitfield,303-555-0142'],
    ['a phone type after "Phone"', 'Name,Phone (home)\nDana Whitfield,303-555-0142'],
    ['a Surname column', 'Name,Surname,Phone\nDana,Whitfield,303-555-0142'],
    ['invisible characters', 'Name,Phone\n\u200bDana\u00a0 Whitfield ,\u202a303-555-0142\u202c'],
    ['spaces before quotes', 'Phone, "Name"\n303-555-0142, "Dana Whitfield"'],
    ['control characters', 'Name,Phone\nDana Whitfield\0,303-555-0142'],
    ['a Markdown fence', '```csv\nName,Phone\nDana Whitfield,303-555-0142\n```'],
    ['placeholders', 'Name,Phone,Email,Address\nDana Whitfield,303-555-0142,N/A,-'],
  ])('a file with %s gives the same customer', (_description, text) => {
    expect(parseLines(text)).toMatchObject({ customers: [DANA], errors: [] });
  });

  test.each([
    '3035550142.0',
    '3.035550142E+09',
    '"3,035,550,142"',
    '="3035550142"',
    "'+13035550142",
    '"303-555-0142, ext. 4"',
    '303-555-0142 after 5',
  ])('the phone cell %s is read as one number', (cell) => {
    expect(parseLines('Name,Phone', `Dana Whitfield,${cell}`)).toMatchObject({
      customers: [DANA],
      errors: [],
    });
  });

  test.each([';', ', ', ' / ', '/', ' or ', ' ', '\n', ' ::: '])(
    'numbers separated by %j are both kept',
    (separator) => {
      const { customers } = parseLines(
        'Name,Phone',
        `Dana Whitfield,"303-555-0142${separator}720-555-0188"`,
      );

      expect(customers).toEqual([{ ...DANA, additional_phones: ['+17205550188'] }]);
    },
  );

  test('separate Suite and Unit columns belong to one address', () => {
    const { customers } = parseLines(
      'Name,Phone,Address,Suite,Unit,City',
      'Dana Whitfield,303-555-0142,18 Aspen Ct,Suite 2,Unit B,Golden',
    );

    expect(customers).toEqual([{ ...DANA, address: '18 Aspen Ct, Suite 2, Unit B, Golden' }]);
  });

  test.each([
    ['Service Address,City,State,Zip', '18 Aspen Ct,Golden,CO,80401'],
    ['Billing Address,City,State,Zip', '18 Aspen Ct,Golden,CO,80401'],
    ['Street #,Street Name,City,State,Zip', '18,Aspen Ct,Golden,CO,80401'],
    ['Address,City,State,Zip', '"18 Aspen Ct, Golden, CO 80401",Golden,CO,80401'],
  ])('the columns %s with %s give one address', (headers, cells) => {
    const { customers } = parseLines(
      `Name,Phone,${headers}`,
      `Dana Whitfield,303-555-0142,${cells}`,
    );

    expect(customers).toEqual([{ ...DANA, address: '18 Aspen Ct, Golden, CO 80401' }]);
  });

  test('each of two City columns belongs to the address before it', () => {
    const { customers } = parseLines(
      'Name,Address,City,Billing Address,City',
      'Dana,18 Aspen Ct,Golden,PO Box 4,Denver',
    );

    expect(customers).toMatchObject([
      { address: '18 Aspen Ct, Golden', additional_addresses: [{ address: 'PO Box 4, Denver' }] },
    ]);
  });

  test.each([
    ['Customer,Full name', 'Bell Inc,Dana Whitfield'],
    ['Display Name,First Name,Last Name', 'Bell Inc,Dana,Whitfield'],
  ])('the contact person in the columns %s is kept as another name', (headers, cells) => {
    const { customers } = parseLines(`${headers},Phone`, `${cells},303-555-0142`);

    expect(customers).toMatchObject([{ name: 'Bell Inc', aliases: ['Dana Whitfield'] }]);
  });

  test('columns that have values and are not imported are listed', () => {
    expect(parseLines('Name,Phone,Balance,Tags', 'Dana,303-555-0142,12,').ignoredHeaders).toEqual([
      'Balance',
    ]);
  });
});

describe('reported rows', () => {
  test('one number in two spellings gives one customer and a reported duplicate', () => {
    expect(
      parseLines('Name,Phone', 'Dana Whitfield,(303) 555-0142', 'Dana W,+13035550142'),
    ).toMatchObject({
      customers: [DANA],
      errors: [{ code: 'duplicate_row', rowNumber: 3, value: '2' }],
    });
  });

  test.each([
    ['invalid_phone', 'Dana,12345,'],
    ['rounded_phone', 'Dana,3.03556E+09,'],
    ['total_row', 'Total,12246650436,'],
    ['no_contact', 'Dana,,'],
    ['no_name', ',,dana@example.com'],
    ['extra_cells', 'Whitfield, Dana,303-555-0142,dana@example.com'],
    ['too_long', `${'a'.repeat(121)},303-555-0142,`],
  ])('a row is skipped with the cause %s', (code, line) => {
    expect(parseLines('Name,Phone,Email', line)).toMatchObject({
      customers: [],
      errors: [{ code, rowNumber: 2 }],
    });
  });

  test('an invalid e-mail address is reported, and its row is imported', () => {
    expect(parseLines('Name,Phone,Email', 'Dana Whitfield,303-555-0142,dana@')).toMatchObject({
      customers: [DANA],
      errors: [{ code: 'email_dropped', value: 'dana@' }],
    });
  });

  test('a shared second number stays with the first of two customers', () => {
    const { customers } = parseLines(
      'Name,Mobile,Home phone',
      'Dana,303-555-0142,720-555-0188',
      'Lee,303-555-0143,720-555-0188',
    );

    expect(customers.map((customer) => customer.additional_phones)).toEqual([
      ['+17205550188'],
      undefined,
    ]);
  });
});

describe('refused files', () => {
  test.each([
    ['no_rows', ''],
    ['no_rows', 'Name,Phone\n'],
    ['no_header', 'Dana Whitfield,303-555-0142'],
    ['ambiguous_column', 'Name,Name,Phone\nDana,Lee,303-555-0142'],
    ['unclosed_quote', 'Name,Phone\n"Dana,303-555-0142\nLee,303-555-0143'],
    ['too_many_rows', `Name,Phone\n${'Dana,303-555-0142\n'.repeat(50_001)}`],
    ['file_too_large', 'a'.repeat(20 * 1024 * 1024 + 1)],
  ])('a file is refused with the cause %s', (code, text) => {
    expect(parseLines(text)).toMatchObject({
      isReadable: false,
      customers: [],
      errors: [{ code }],
    });
  });
});

test('the server accepts every customer that is parsed from arbitrary cells', () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.emailAddress(),
    fc.constantFrom('', '303-555-0142'),
  );
  const rows = fc.array(fc.array(cell, { maxLength: 5 }).map((cells) => cells.join(',')));

  fc.assert(
    fc.property(rows, (lines) => {
      const { customers } = parseLines('Name,Phone,Email,Address,Company', ...lines);
      return customers.every((customer) => importedCustomerSchema.safeParse(customer).success);
    }),
    { seed: 7 },
  );
});
