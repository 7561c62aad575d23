/** With `SNAPSHOT_LONG_EDGE`, this quality (0..1) gives a JPEG of about 20 KB. */
export const SNAPSHOT_QUALITY = 0.6;
const SNAPSHOT_LONG_EDGE = 480;

interface ImageSize {
  width: number;
  height: number;
}

export function calculateSnapshotSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, SNAPSHOT_LONG_EDGE / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
