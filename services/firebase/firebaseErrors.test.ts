import { getErrorCode } from '@/services/api/apiClient';
import { convertFirebaseError } from './firebaseErrors';

test.each([
  [{ code: 'functions/internal' }, 'unreachable'],
  [{ code: 'functions/unauthenticated' }, 'unreachable'],
  [{ code: 'auth/network-request-failed' }, 'unreachable'],
  [{ code: 'auth/user-token-expired' }, 'session_expired'],
  [
    { code: 'functions/internal', details: { code: 'server_error', is_permanent: false } },
    'server_error',
  ],
  [
    { code: 'functions/failed-precondition', details: { code: 'opted_out', is_permanent: true } },
    'opted_out',
  ],
])('%j is converted to %s', (fields, expectedCode) => {
  const error = Object.assign(new Error('failed'), fields);

  expect(getErrorCode(convertFirebaseError(error, 'executeCommand'))).toBe(expectedCode);
});
