import { FIXTURE_PASSWORD } from '../../../server/dev/fixtures.ts';
import {
  createIdentifier,
  createStudent,
  requestDeletion,
  signInNewStudent,
} from '../dataSteps.ts';
import {
  captureDialog,
  captureFullPage,
  captureState,
  failRequests,
  fillField,
  openPath,
  overrideResponse,
  pressButton,
  pressControl,
  stallRequests,
  waitForText,
} from '../browserSteps.ts';
import {
  getPathParam,
  type Messages,
  type Scenes,
  type Step,
} from '../scene.ts';

function fillSentCode(label: string): Step {
  return context => {
    const message = context.server.sentMessages.findLast(
      ({ to }) => to === getPathParam(context, 'identifier'),
    );
    return fillField(label, message?.code ?? '')(context);
  };
}

export function createAuthScenes({
  auth,
  common,
  deletion,
  errors,
  profile,
  settings,
}: Messages): Scenes {
  return {
    'sign-in': [
      createIdentifier,
      openPath('/sign-in'),
      captureState('blank'),
      pressButton(auth.signIn),
      waitForText(auth.invalid.password),
      captureFullPage('invalid'),
      fillField(auth.identifier, ':identifier'),
      fillField(auth.password, FIXTURE_PASSWORD),
      pressButton(auth.signIn),
      waitForText(errors.codes.invalid_credentials),
      captureFullPage('refused'),
      stallRequests('auth/login'),
      fillField(auth.identifier, '98765 43210'),
      pressButton(auth.signIn),
      captureFullPage('busy'),
    ],
    'sign-up': [
      createIdentifier,
      openPath('/sign-up'),
      fillField(auth.identifier, ':identifier'),
      fillField(auth.password, 'mango-season'),
      captureState('form'),
      pressButton(auth.code.send),
      pressButton(auth.code.verify),
      waitForText(auth.invalid.code),
      captureState('code-invalid'),
      fillSentCode(auth.code.label),
      pressButton(auth.code.verify),
      pressControl('checkbox', profile.consent.agreement),
      captureFullPage('consent'),
      pressButton(common.continue),
      pressButton(profile.state),
      captureDialog('state-picker'),
      pressButton(profile.save),
      waitForText(profile.invalid.name),
      captureFullPage('profile-invalid'),
    ],
    'reset-password': [
      createStudent(),
      openPath('/reset-password'),
      fillField(auth.identifier, ':identifier'),
      captureState('form'),
      pressButton(auth.code.send),
      waitForText(auth.code.sentTo),
      captureFullPage('code'),
    ],
    'session-expired': [
      signInNewStudent(),
      failRequests('auth/refresh', 401, 'invalid_refresh_token'),
      openPath('/'),
      waitForText(auth.expired.message),
      captureState('dialog', { isLoading: true }),
    ],
    'update-required': [
      overrideResponse('app-config', { minimumAppVersion: '99.0.0' }),
      openPath('/sign-in'),
      waitForText(settings.update.title),
      captureState('dialog'),
    ],
    'pending-deletion': [
      createStudent(),
      requestDeletion,
      openPath('/sign-in'),
      fillField(auth.identifier, ':identifier'),
      fillField(auth.password, FIXTURE_PASSWORD),
      pressButton(auth.signIn),
      waitForText(deletion.pendingAccount),
      captureFullPage('account'),
    ],
  };
}
