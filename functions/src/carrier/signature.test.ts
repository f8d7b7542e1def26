import { computeSignature } from './signature';

test('computeSignature matches the test vector of twilio-node', () => {
  const fields = { From: '+12025550123', Body: 'Hi é' };

  expect(computeSignature('test-key', 'https://example.com/sms?id=1', fields)).toBe(
    '6BhdJxqIFQR0zKWRsD0lOEBYocw=',
  );
});
