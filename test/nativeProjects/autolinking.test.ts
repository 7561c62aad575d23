import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const { dependencies, project } = JSON.parse(
  execSync('npx react-native config', {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  }),
);
const libraries = Object.values(dependencies);

function listManifestPermissions(moduleDirectory) {
  const manifestPath = path.join(
    moduleDirectory,
    'src/main/AndroidManifest.xml',
  );
  const manifest = existsSync(manifestPath)
    ? readFileSync(manifestPath, 'utf8')
    : '';
  return [...manifest.matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(
    ([, name]) => name,
  );
}

function listUnlinkedLibraries(platform) {
  return libraries
    .filter(library => !library.platforms[platform])
    .map(library => library.name);
}

describe('autolinking', () => {
  it('finds both native projects', () => {
    expect(project).toMatchObject({
      android: {
        applicationId: 'com.padak.app',
        mainActivity: '.MainActivity',
      },
      ios: { sourceDir: path.join(ROOT_DIRECTORY, 'ios') },
    });
  });

  it('links every native library on iOS', () => {
    expect(listUnlinkedLibraries('ios')).toEqual([]);
  });

  it('links every native library except the APNs client on Android', () => {
    expect(listUnlinkedLibraries('android')).toEqual([
      '@react-native-community/push-notification-ios',
    ]);
  });

  it('declares or removes each Android permission that a library merges in', () => {
    const libraryPermissions = libraries
      .filter(library => library.platforms.android)
      .flatMap(library =>
        listManifestPermissions(library.platforms.android.sourceDir),
      );

    expect(
      listManifestPermissions(path.join(ROOT_DIRECTORY, 'android/app')),
    ).toEqual(expect.arrayContaining(libraryPermissions));
  });
});
