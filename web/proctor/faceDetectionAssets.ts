/** The directory of the model and WebAssembly files. The version makes them safe to cache forever. */
export function getFaceDetectionDirectory(humanVersion: string): string {
  return `assets/faceDetection-${humanVersion}`;
}

/** Matches that directory and the bundle of faceDetection.worker.ts. */
export function isFaceDetectionAsset(pathname: string): boolean {
  return pathname.startsWith('/assets/faceDetection');
}
