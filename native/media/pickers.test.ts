import { getDocumentAsync } from 'expo-document-picker';
import {
  UIImagePickerControllerQualityType,
  VideoExportPreset,
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { listDeniedPermissions, pickFiles, readPickedDocument } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(async () => ({ assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: null })),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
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

test('a library video is exported as H.264 at 1080p', async () => {
  await pickFiles('library', 1);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ videoExportPreset: VideoExportPreset.H264_1920x1080 }),
  );
});

test('a video is recorded in high quality for at most 20 seconds', async () => {
  await pickFiles('videoCamera', 1);

  expect(launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      videoQuality: UIImagePickerControllerQualityType.High,
      videoMaxDuration: 20,
    }),
  );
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
