import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { viteStaticCopy } from 'vite-plugin-static-copy';
import packageManifest from '../package.json' with { type: 'json' };
import { getFaceDetectionDirectory } from './proctor/faceDetectionAssets.ts';

/** Serves the face detector's model and WebAssembly files from our own origin. */
export function copyFaceDetectionAssets(): Plugin[] {
  return viteStaticCopy({
    silent: true,
    targets: [
      {
        src: [
          '../node_modules/@vladmandic/human/models/blazeface.{json,bin}',
          '../node_modules/@tensorflow/tfjs-backend-wasm/dist/*.wasm',
        ],
        dest: getFaceDetectionDirectory(
          packageManifest.dependencies['@vladmandic/human'],
        ),
      },
    ],
  });
}

export function buildServiceWorker(): Plugin[] {
  return VitePWA({
    strategies: 'injectManifest',
    srcDir: '.',
    filename: 'serviceWorker.ts',
    injectRegister: false,
    manifest: false,
    injectManifest: {
      rollupFormat: 'iife',
      globPatterns: ['index.html', 'assets/*', '*.{svg,webmanifest}'],
      globIgnores: ['assets/faceDetection*', '**/*.map'],
    },
  });
}
