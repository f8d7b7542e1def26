import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { DomainError } from '@/domain/errors';
import { BINARY_MIME } from '@/domain/media/mediaTypes';
import type {
  MediaDevices,
  MediaPermission,
  PickedFile,
  PickerSource,
} from '@/services/media/mediaDevices';

/** Keeps a recording within the size limit at the bit rates that phones commonly use. */
const MAX_RECORDING_DURATION_S = Platform.select({ ios: 180, default: 20 });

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
      // An iPhone's own HEVC does not play on every customer's phone.
      videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
    });
    return (assets ?? []).map((asset) => createPickedFile(asset, asset.fileName ?? ''));
  }

  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return [];
  const { assets } = await ImagePicker.launchCameraAsync({
    mediaTypes: source === 'photoCamera' ? 'images' : 'videos',
    videoMaxDuration: MAX_RECORDING_DURATION_S,
    videoQuality: ImagePicker.UIImagePickerControllerQualityType.Medium,
  });
  return (assets ?? []).map((asset) => createPickedFile(asset, ''));
}

/** Resolves with null if the user cancels. */
export async function pickDocument({
  mimeTypes,
  maxSizeBytes,
}: Parameters<MediaDevices['readDocument']>[0]): Promise<{ name: string; uri: string } | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0] ?? null;
  if (asset?.size && asset.size > maxSizeBytes) {
    throw new DomainError(
      'file_too_large',
      `size ${asset.size} exceeds maxSizeBytes ${maxSizeBytes}`,
    );
  }
  return asset;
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
