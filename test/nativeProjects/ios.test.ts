/** @jest-environment node */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

const IOS_DIRECTORY = path.join(__dirname, '../../ios');

function readSource(relativePath) {
  return readFileSync(path.join(IOS_DIRECTORY, relativePath), 'utf8');
}

const infoPlist = plist.parse(readSource('Padak/Info.plist'));
const project = xcode
  .project(path.join(IOS_DIRECTORY, 'Padak.xcodeproj/project.pbxproj'))
  .parseSync();
const fontFileNames = readdirSync(
  path.join(IOS_DIRECTORY, '../src/assets/fonts'),
).filter(fileName => fileName.endsWith('.ttf'));

function listBuildPhasePaths(buildPhase) {
  return buildPhase.files.map(({ value: buildFileId }) => {
    const { fileRef } = project.pbxBuildFileSection()[buildFileId];
    return project.pbxFileReferenceSection()[fileRef].path.replaceAll('"', '');
  });
}

const targetId = project.getFirstTarget().uuid;
const compiledPaths = listBuildPhasePaths(
  project.pbxSourcesBuildPhaseObj(targetId),
);
const resourcePaths = listBuildPhasePaths(
  project.pbxResourcesBuildPhaseObj(targetId),
);

describe('iOS project', () => {
  it.each([...compiledPaths, ...resourcePaths])('has the file %s', filePath => {
    expect(existsSync(path.join(IOS_DIRECTORY, filePath))).toBe(true);
  });

  it('compiles every Swift file', () => {
    const swiftPaths = readdirSync(path.join(IOS_DIRECTORY, 'Padak'))
      .filter(fileName => fileName.endsWith('.swift'))
      .map(fileName => `Padak/${fileName}`);

    expect(compiledPaths).toEqual(expect.arrayContaining(swiftPaths));
  });

  it.each(fontFileNames)('bundles and registers the font %s', fileName => {
    expect(resourcePaths).toContain(`../src/assets/fonts/${fileName}`);
    expect(infoPlist.UIAppFonts).toContain(fileName);
  });

  it('has a well-formed launch storyboard', () => {
    const storyboard = readSource(
      `Padak/${infoPlist.UILaunchStoryboardName}.storyboard`,
    );

    expect(XMLValidator.validate(storyboard)).toBe(true);
  });

  it.each(
    Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
  )('has %s in English and Hindi', key => {
    const { en, hi } = JSON.parse(readSource('Padak/InfoPlist.xcstrings'))
      .strings[key].localizations;

    expect(en.stringUnit.value).toBe(infoPlist[key]);
    expect(hi.stringUnit.value).toContain('पदक');
  });

  it('refuses cleartext connections outside the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('opens padak:// links', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: ['padak'] },
    ]);
  });

  it('has the push and universal link entitlements', () => {
    const entitlements = plist.parse(readSource('Padak/Padak.entitlements'));

    expect(Object.keys(entitlements)).toEqual([
      'aps-environment',
      'com.apple.developer.associated-domains',
    ]);
  });

  it('declares no tracking in its privacy manifest', () => {
    const privacyManifest = plist.parse(
      readSource('Padak/PrivacyInfo.xcprivacy'),
    );

    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });
});
