import { fromByteArray } from 'base64-js';
import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { calculateSnapshotSize, SNAPSHOT_QUALITY } from '../../snapshotFormat';

/**
 * Uses the photo output, because the preview's `takeSnapshot` throws on iOS. The photo stays in
 * memory: `toImageAsync` applies its orientation, which Android's decoder drops from a file.
 */
export async function captureSnapshot(
  photoOutput: CameraPhotoOutput,
): Promise<string> {
  const photo = await photoOutput.capturePhoto(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
  // An undisposed photo holds one of the camera's few buffers.
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  try {
    const { width, height } = calculateSnapshotSize(image);
    const resizedImage = await image.resizeAsync(width, height);
    const { buffer } = await resizedImage.toEncodedImageDataAsync(
      'jpg',
      SNAPSHOT_QUALITY * 100,
    );
    return fromByteArray(new Uint8Array(buffer));
  } finally {
    image.dispose();
  }
}
