// Builds the release JavaScript of each platform as Gradle and Xcode do: Metro, then hermesc.
import { execFileSync, execSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

function getHermescPath(): string {
  const directory = 'node_modules/hermes-compiler/hermesc';
  switch (process.platform) {
    case 'darwin':
      return `${directory}/osx-bin/hermesc`;
    case 'win32':
      return `${directory}/win64-bin/hermesc.exe`;
    default:
      return `${directory}/linux64-bin/hermesc`;
  }
}

function runHermesc(hermescArguments: string[]): void {
  // The Linux hermesc is published only as a static x86-64 executable.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    execFileSync('qemu-x86_64', [getHermescPath(), ...hermescArguments], {
      stdio: 'inherit',
    });
  } else {
    execFileSync(getHermescPath(), hermescArguments, { stdio: 'inherit' });
  }
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/native/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  mkdirSync(outputDirectory, { recursive: true });
  execSync(
    `react-native bundle --platform ${platform} --entry-file index.js --dev false --minify false ` +
      `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map --assets-dest ${outputDirectory}`,
    { stdio: 'inherit' },
  );
  runHermesc([
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${outputDirectory}/index.hbc`,
    bundlePath,
  ]);
}
