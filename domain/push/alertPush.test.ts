import fc from 'fast-check';
import { parseAlertData } from './alertPush';

test('parseAlertData returns null for any value that is not an alert', () => {
  fc.assert(
    fc.property(fc.anything(), (data) => {
      expect(parseAlertData(data)).toBeNull();
    }),
    { seed: 1 },
  );
});
