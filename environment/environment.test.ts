import { parseEnvironment } from './environment';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_SERVER_URL: 'https://example.com/http/',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://example.com/privacy',
};

test.each([undefined, ' '])('a variable with the value %p is named as missing', (value) => {
  expect(() => parseEnvironment({ ...VARIABLES, EXPO_PUBLIC_FIREBASE_APP_ID: value })).toThrow(
    'EXPO_PUBLIC_FIREBASE_APP_ID is missing',
  );
});

test("the server URL's trailing slash is removed", () => {
  expect(parseEnvironment(VARIABLES).serverUrl).toBe('https://example.com/http');
});
