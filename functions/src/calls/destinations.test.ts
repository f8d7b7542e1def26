import { getDestinationRestriction } from './destinations';

const DEFAULT_SETTINGS = { voice: { allowedCountries: [], allowPremiumRate: false } };
const PERMISSIVE_SETTINGS = { voice: { allowedCountries: ['GB'], allowPremiumRate: true } };

test.each([
  ['+15125550142', null],
  ['+18002345678', null],
  ['+19002345678', 'destination_premium'],
  ['+442079460958', 'destination_foreign'],
  ['+18762345678', 'destination_foreign'],
  ['911', 'invalid_phone'],
  ['+15125550142;ext=1', 'invalid_phone'],
])('from the US, %s has the restriction %s', (number, expectedRestriction) => {
  expect(getDestinationRestriction(number, 'US', DEFAULT_SETTINGS)).toBe(expectedRestriction);
});

test.each(['+19002345678', '+442079460958'])('the operator can allow %s', (number) => {
  expect(getDestinationRestriction(number, 'US', PERMISSIVE_SETTINGS)).toBeNull();
});
