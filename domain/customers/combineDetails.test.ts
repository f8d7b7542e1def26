import fc from 'fast-check';
import { applyDetailsEdit, combineDetails } from './combineDetails';
import { EMPTY_DETAILS } from './customerDetails';
import { formatDetailsText } from './customerInput';

const PROPERTY_OPTIONS = { seed: 4471, numRuns: 500 };

const siteArbitrary = fc.record({
  address: fc.constantFrom('1 Oak St', '2 Elm St', '3 Ash St'),
  lat: fc.constant(null),
  lng: fc.constant(null),
  site_notes: fc.constantFrom('', 'Dog', 'Gate 4471', 'Dog\nPark behind'),
});

const detailsArbitrary = fc
  .record({
    name: fc.constantFrom('', 'Dana', 'Mrs Whitfield'),
    email: fc.constantFrom(null, 'a@example.com', 'b@example.com'),
    phones: fc.shuffledSubarray(['+13035550142', '+17205558899', '+15125550167']),
    sites: fc.array(siteArbitrary, { maxLength: 3 }),
    aliases: fc.subarray(['Dana', 'DW']),
  })
  .map((details) => combineDetails(EMPTY_DETAILS, details));

function listValues(details) {
  return [...formatDetailsText(details).split('\n'), ...details.aliases].filter(Boolean);
}

function assertForPairs(assertProperty) {
  fc.assert(fc.property(detailsArbitrary, detailsArbitrary, assertProperty), PROPERTY_OPTIONS);
}

test('combineDetails keeps every value of both customers', () => {
  assertForPairs((base, other) => {
    expect(new Set(listValues(combineDetails(base, other)))).toEqual(
      new Set([...listValues(base), ...listValues(other)]),
    );
  });
});

test('combining the same details again changes nothing', () => {
  assertForPairs((base, other) => {
    const combined = combineDetails(base, other);
    expect(combineDetails(combined, other)).toEqual(combined);
  });
});

test('an edit with no concurrent change is stored as entered', () => {
  assertForPairs((current, edited) => {
    expect(applyDetailsEdit(current, current, edited)).toEqual(edited);
  });
});

test('saving an unchanged form keeps the values of a concurrent change', () => {
  assertForPairs((current, expected) => {
    expect(new Set(listValues(applyDetailsEdit(current, expected, expected)))).toEqual(
      new Set(listValues(current)),
    );
  });
});
