// Checks the output of `npm run build` and `npm run bundle:native`.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { isFaceDetectionAsset } from '../web/proctor/faceDetectionAssets.ts';

const OUTPUT_DIRECTORIES = [
  'build/native/android',
  'build/native/ios',
  'web/dist',
  'admin/dist',
  'server/dist',
];
const DEVELOPMENT_PATH_PATTERN = /^(server[\\/])?(bench|dev|e2e|test)[\\/]/;
const FIRST_LOAD_BUDGET_BYTES = 500_000;
const HERMES_BUNDLE_BUDGET_BYTES = 6_000_000;

function reportResult(hasPassed: boolean, message: string): void {
  console.log(`${hasPassed ? 'pass' : 'FAIL'}  ${message}`);
  if (!hasPassed) {
    process.exitCode = 1;
  }
}

/** The modules that the directory's source maps name, relative to the project root. */
function listSourcePaths(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => fileName.endsWith('.js.map'))
    .flatMap(fileName => {
      const mapPath = path.join(outputDirectory, fileName);
      const { sources }: { sources: string[] } = JSON.parse(
        readFileSync(mapPath, 'utf8'),
      );
      return sources.map(source =>
        path.relative('.', path.resolve(path.dirname(mapPath), source)),
      );
    });
}

function checkSources(outputDirectory: string): void {
  const sourcePaths = listSourcePaths(outputDirectory);
  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_PATH_PATTERN.test(sourcePath),
  );
  reportResult(
    sourcePaths.length > 0 && developmentPaths.length === 0,
    `${outputDirectory}: ${sourcePaths.length} modules; development or test modules: ${developmentPaths.join(', ') || 'none'}`,
  );
}

/**
 * The gzipped size of every script that a first visit requests: the page's chunks, the service
 * worker and its precache. Only the face detector is left out, which loads with the camera.
 */
function measureFirstLoadBytes(): number {
  return readdirSync('web/dist', { recursive: true, encoding: 'utf8' })
    .map(fileName => `/${fileName.replaceAll(path.sep, '/')}`)
    .filter(url => url.endsWith('.js') && !isFaceDetectionAsset(url))
    .reduce(
      (totalBytes, url) =>
        totalBytes + gzipSync(readFileSync(`web/dist${url}`)).length,
      0,
    );
}

function checkSize(
  label: string,
  sizeBytes: number,
  budgetBytes: number,
): void {
  reportResult(
    sizeBytes > 0 && sizeBytes <= budgetBytes,
    `${label}: ${Math.round(sizeBytes / 1000)} kB; budget ${budgetBytes / 1000} kB`,
  );
}

OUTPUT_DIRECTORIES.forEach(checkSources);
checkSize(
  'web first load, gzipped',
  measureFirstLoadBytes(),
  FIRST_LOAD_BUDGET_BYTES,
);
for (const platform of ['android', 'ios']) {
  const { size } = statSync(`build/native/${platform}/index.hbc`);
  checkSize(`${platform} Hermes bundle`, size, HERMES_BUNDLE_BUDGET_BYTES);
}
