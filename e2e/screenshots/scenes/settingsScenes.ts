import { FIXTURE_PASSWORD } from '../../../server/dev/fixtures.ts';
import { signInLongNameStudent } from '../dataSteps.ts';
import {
  captureDialog,
  captureFullPage,
  captureState,
  fillField,
  openPath,
  pressButton,
  waitForText,
} from '../browserSteps.ts';
import type { Messages, Scenes } from '../scene.ts';

export function createSettingsScenes({
  auth,
  common,
  deletion,
  navigation: { titles },
  profile,
  settings,
}: Messages): Scenes {
  return {
    settings: [
      signInLongNameStudent,
      openPath('/settings'),
      captureFullPage('list'),
      pressButton(settings.theme),
      captureDialog('theme'),
      pressButton(settings.signOut.everywhere.action),
      captureDialog('sign-out'),
      pressButton(titles.ChangePassword),
      pressButton(settings.password.save),
      waitForText(auth.invalid.shortPassword),
      captureState('password-invalid'),
      pressButton(common.back),
      pressButton(auth.identifier),
      waitForText(settings.identifier.intro),
      captureState('identifier'),
      pressButton(common.back),
      pressButton(titles.Help),
      captureFullPage('help'),
    ],
    profile: [
      signInLongNameStudent,
      openPath('/settings/profile'),
      captureFullPage('edit'),
      fillField(profile.city, 'Daman'),
      pressButton(common.back),
      captureDialog('discard'),
    ],
    'add-child': [
      signInLongNameStudent,
      openPath('/settings/add-child'),
      captureState('consent'),
    ],
    'request-deletion': [
      signInLongNameStudent,
      openPath('/settings/deletion'),
      captureFullPage('form'),
      fillField(auth.password, FIXTURE_PASSWORD),
      pressButton(deletion.request),
      captureDialog('confirm'),
    ],
    'deletion-status': [
      openPath('/deletion-status'),
      captureState('form'),
      fillField(deletion.receipt.label, ':receiptCode'),
      pressButton(deletion.receipt.check),
      waitForText(deletion.status.pending.title),
      captureFullPage('pending'),
    ],
    public: [
      openPath('/delete-data'),
      captureFullPage('delete-data'),
      openPath('/privacy'),
      captureFullPage('privacy'),
      openPath('/terms'),
      captureFullPage('terms'),
    ],
  };
}
