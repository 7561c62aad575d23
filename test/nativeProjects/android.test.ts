import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

const MAIN_DIRECTORY = path.join(__dirname, '../../android/app/src/main');

function readSource(relativePath) {
  return readFileSync(path.join(MAIN_DIRECTORY, relativePath), 'utf8');
}

const sourcePaths = readdirSync(MAIN_DIRECTORY, { recursive: true });
const xmlPaths = sourcePaths.filter(sourcePath => sourcePath.endsWith('.xml'));
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const { manifest } = parser.parse(readSource('AndroidManifest.xml'));

/** The references, such as `@color/accent`, that a file under res/ defines. */
function listDefinedResources(sourcePath) {
  const [type] = path.basename(path.dirname(sourcePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(sourcePath).name}`];
  }
  const definitions = readSource(sourcePath).matchAll(/<(\w+) name="(\w+)"/g);
  return [...definitions].map(([, tag, name]) => `@${tag}/${name}`);
}

describe('Android project', () => {
  it.each(xmlPaths)('has well-formed XML in %s', xmlPath => {
    expect(XMLValidator.validate(readSource(xmlPath))).toBe(true);
  });

  it.each([
    'AndroidManifest.xml',
    'res/mipmap-anydpi/ic_launcher.xml',
    'res/raw/com_padak_app_keep.xml',
    'res/values/styles.xml',
  ])('defines every resource that %s refers to', xmlPath => {
    const references = readSource(xmlPath).match(/@\w+\/\w+/g);

    expect(sourcePaths.flatMap(listDefinedResources)).toEqual(
      expect.arrayContaining([...references]),
    );
  });

  it('requests only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(permission => permission.node !== 'remove')
      .map(permission => permission.name.replace('android.permission.', ''));

    expect(permissions).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'RECORD_AUDIO',
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('disables backups', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });

  it('opens padak:// links', () => {
    expect(manifest.application.activity['intent-filter']).toContainEqual(
      expect.objectContaining({ data: { scheme: 'padak' } }),
    );
  });
});
