import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { DomainError } from '@/domain/errors';
import { BINARY_MIME } from '@/domain/media/mediaTypes';
import type {
  MediaDevices,
  MediaPermission,
  PickedFile,
  PickerSource,
} from '@/services/media/mediaDevices';

/** Keeps a 1080p recording within the size limit, at up to 20 Mbit/s. */
const MAX_RECORDING_DURATION_S = 20;

/** iOS only. An iPhone's own HEVC does not play on every customer's phone. */
const VIDEO_EXPORT_PRESET = ImagePicker.VideoExportPreset.H264_1920x1080;

/** Android also reports an expired "Only this time" as denied, but with `canAskAgain`. */
export async function listDeniedPermissions(): Promise<MediaPermission[]> {
  const responses = {
    camera: await ImagePicker.getCameraPermissionsAsync(),
    library: await ImagePicker.getMediaLibraryPermissionsAsync(),
  };
  return (['camera', 'library'] as const).filter(
    (permission) => !responses[permission].granted && !responses[permission].canAskAgain,
  );
}

export async function pickFiles(source: PickerSource, maxCount: number): Promise<PickedFile[]> {
  if (source === 'documents') {
    const { assets } = await getDocumentAsync({ multiple: maxCount > 1, base64: false });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mime: mimeType ?? BINARY_MIME,
      durationMs: null,
    }));
  }
  if (source === 'library') {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      videoExportPreset: VIDEO_EXPORT_PRESET,
    });
    return (assets ?? []).map((asset) => createPickedFile(asset, asset.fileName ?? ''));
  }

  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return [];
  const { assets } = await ImagePicker.launchCameraAsync({
    mediaTypes: source === 'photoCamera' ? 'images' : 'videos',
    videoMaxDuration: MAX_RECORDING_DURATION_S,
    videoQuality: ImagePicker.UIImagePickerControllerQualityType.High,
    videoExportPreset: VIDEO_EXPORT_PRESET,
  });
  return (assets ?? []).map((asset) => createPickedFile(asset, ''));
}

export async function takeInterruptedFiles(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return (assets ?? []).map((asset) => createPickedFile(asset, ''));
}

interface PickerCopies {
  readBytes(uri: string): Promise<Uint8Array>;
  deleteCopy(uri: string): void;
}

/** Resolves with null if the user cancels. The picker's copy is deleted, as it would outlast a sign-out. */
export async function readPickedDocument(
  { mimeTypes, maxSizeBytes }: Parameters<MediaDevices['readDocument']>[0],
  { readBytes, deleteCopy }: PickerCopies,
): ReturnType<MediaDevices['readDocument']> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  if (!assets?.[0]) return null;
  const { name, uri, size = 0 } = assets[0];
  try {
    if (size > maxSizeBytes) {
      throw new DomainError('file_too_large', `size ${size} exceeds maxSizeBytes ${maxSizeBytes}`);
    }
    return { name, bytes: await readBytes(uri) };
  } finally {
    deleteCopy(uri);
  }
}

function createPickedFile(asset: ImagePicker.ImagePickerAsset, name: string): PickedFile {
  return {
    uri: asset.uri,
    name,
    // Every photo is encoded again as JPEG, whichever format the library holds it in.
    mime: asset.type === 'video' ? (asset.mimeType ?? 'video/mp4') : 'image/jpeg',
    durationMs: asset.duration ?? null,
  };
}
