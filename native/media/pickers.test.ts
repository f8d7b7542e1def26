import { getDocumentAsync } from 'expo-document-picker';
import { getCameraPermissionsAsync } from 'expo-image-picker';
import { listDeniedPermissions, readPickedDocument } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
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

test.each([
  ['read', 10],
  ['refused for its size', 11],
])('the picker’s copy of a document that is %s is deleted', async (_outcome, size) => {
  const uri = 'file:///cache/customers.csv';
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ name: 'customers.csv', uri, size }] });
  const copies = { readBytes: jest.fn(), deleteCopy: jest.fn() };

  await readPickedDocument({ mimeTypes: [], maxSizeBytes: 10 }, copies).catch(() => {});

  expect(copies.deleteCopy).toHaveBeenCalledWith(uri);
});
