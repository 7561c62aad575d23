import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openLink, pressButton, setUpAppTests } from '../appSteps';
import { renderApp } from '../renderApp';
import { createFamily, openSetting } from './accountSteps';

setUpAppTests();

it('opens from Settings and names the LGPL', async () => {
  await renderApp(createFamily());

  await openSetting('Open-source licences');

  expect(
    await screen.findByText(/GNU Lesser General Public License/),
  ).toBeOnTheScreen();
});

it('links to the source of the distributor version that Gradle uses', async () => {
  const gradleSource = readFileSync(
    path.join(__dirname, '../../android/app/build.gradle'),
    'utf8',
  );
  const [version] = gradleSource.match(/(?<=embedded-fcm-distributor:)[\d.]+/);
  jest.mocked(Linking.openURL).mockResolvedValueOnce();
  await openLink('licences', {});

  await pressButton('Source code of the library');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `https://codeberg.org/UnifiedPush/android-embedded_fcm_distributor/src/tag/${version}`,
  );
});

it('reports a link that no app can open', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no activity'));
  await openLink('licences', {});

  await pressButton('GNU LGPL 2.1');

  expect(
    await screen.findByText('No browser was found on this device.'),
  ).toBeOnTheScreen();
});
