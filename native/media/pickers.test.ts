import { getCameraPermissionsAsync } from 'expo-image-picker';
import { listDeniedPermissions } from './pickers';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
}));

function denyCamera({ canAskAgain }) {
  jest
    .mocked(getCameraPermissionsAsync)
    .mockResolvedValue({ status: 'denied', granted: false, canAskAgain });
}

test('a permission that only Settings can grant is listed as denied', async () => {
  denyCamera({ canAskAgain: false });

  expect(await listDeniedPermissions()).toEqual(['camera']);
});

test('an expired one-time permission is not listed as denied', async () => {
  denyCamera({ canAskAgain: true });

  expect(await listDeniedPermissions()).toEqual([]);
});
