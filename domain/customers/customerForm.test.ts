import fc from 'fast-check';
import { EMPTY_DETAILS } from './customerDetails';
import {
  BLANK_SITE,
  createCustomerFormSchema,
  getCustomerFormValues,
  listAddressChanges,
  parseNameOrPhone,
} from './customerForm';

function parseForm(values, storedNumbers: string[] = []) {
  const blankValues = getCustomerFormValues(EMPTY_DETAILS, 'US');
  return createCustomerFormSchema('US', storedNumbers).safeParse({ ...blankValues, ...values });
}

test('blank number and address fields are dropped', () => {
  expect(parseForm({ name: ' Dana ' }).data).toEqual({ ...EMPTY_DETAILS, name: 'Dana' });
});

test('one number in two spellings is saved once', () => {
  const phones = [{ number: '(303) 555-0142' }, { number: '1-303-555-0142' }];

  expect(parseForm({ phones }).data?.phones).toEqual(['+13035550142']);
});

test('a stored short code does not block saving', () => {
  const { data } = parseForm({ name: 'Bank', phones: [{ number: '22395' }] }, ['22395']);

  expect(data?.phones).toEqual(['22395']);
});

test.each([
  ['name_or_phone_required', {}, ['name']],
  [
    'invalid_phone',
    { name: 'Dana', phones: [{ number: '' }, { number: '12345' }] },
    ['phones', 1, 'number'],
  ],
  ['invalid_email', { name: 'Dana', email: 'dana@' }, ['email']],
  [
    'site_notes_need_address',
    { name: 'Dana', sites: [{ ...BLANK_SITE, site_notes: 'Dog' }] },
    ['sites', 0, 'location'],
  ],
])('%s is reported on its field', (message, values, path) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ message, path }]);
});

test.each([
  ['(303) 555', { name: '', phone: '(303) 555' }],
  ['7-Eleven', { name: '7-Eleven', phone: '' }],
])('parseNameOrPhone assigns %j to its field', (text, expectedValues) => {
  expect(parseNameOrPhone(text)).toEqual(expectedValues);
});

test('parseNameOrPhone keeps any text whole in one field', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[\d ()+-]+$/)), (text) => {
      expect(Object.values(parseNameOrPhone(text)).sort()).toEqual(['', text]);
    }),
    { seed: 1 },
  );
});

describe('listAddressChanges', () => {
  const location = { address: '88 Heron Cove, Austin, TX', lat: 30.3, lng: -97.7 };
  const sites = [{ address: '88 heron cove', lat: null, lng: null, site_notes: '' }];
  const [savedSite] = getCustomerFormValues({ ...EMPTY_DETAILS, sites }, 'US').sites;

  test('pairs an edited address with its previous one', () => {
    expect(listAddressChanges([{ ...savedSite, location }])).toEqual([
      { previous_address: '88 heron cove', location },
    ]);
  });

  test.each([
    ['an unchanged', savedSite],
    ['an added', { ...BLANK_SITE, location }],
    ['a cleared', { ...savedSite, location: BLANK_SITE.location }],
  ])('omits %s address', (_description, site) => {
    expect(listAddressChanges([site])).toEqual([]);
  });
});
