import { Human } from '@vladmandic/human';
import { getFaceDetectionDirectory } from './faceDetectionAssets';

const DISABLED = { enabled: false };

const human = new Human({
  backend: 'wasm',
  warmup: 'none',
  debug: false,
  // The service worker caches the model, and frames a second apart are too different to reuse.
  cacheModels: false,
  cacheSensitivity: 0,
  filter: DISABLED,
  face: {
    // `maxDetected` defaults to 1, which would hide a second face.
    detector: { maxDetected: 3, minConfidence: 0.5, rotation: false },
    mesh: DISABLED,
    iris: DISABLED,
    emotion: DISABLED,
    description: DISABLED,
  },
  body: DISABLED,
  hand: DISABLED,
  gesture: DISABLED,
});

const assetPath = `/${getFaceDetectionDirectory(human.version)}/`;
// `wasmPath` defaults to a CDN.
const assetConfig = {
  wasmPath: assetPath,
  face: { detector: { modelPath: `${assetPath}blazeface.json` } },
};

self.onmessage = async ({
  data: frame,
}: MessageEvent<ImageData>): Promise<void> => {
  const result = await human.detect(frame, assetConfig);
  self.postMessage(result.error ? null : result.face.length);
};

// When the model fails to download, `detect` never settles and the failure surfaces only here.
self.onunhandledrejection = (event: PromiseRejectionEvent): void => {
  event.preventDefault();
  self.postMessage(null);
};
