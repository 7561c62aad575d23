import { readFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';

it.each([
  ['android/app/build.gradle', /(?<=versionName ").+(?=")/g],
  ['ios/Padak.xcodeproj/project.pbxproj', /(?<=MARKETING_VERSION = ).+(?=;)/g],
])('%s has the version of package.json', (filePath, versionPattern) => {
  const source = readFileSync(path.join(__dirname, '../..', filePath), 'utf8');

  expect([...new Set(source.match(versionPattern))]).toEqual([version]);
});
