import { screen, waitFor } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  runTimers,
  setUpAppTests,
  SYNC_INTERVAL_MS,
  typeText,
} from '../appSteps';
import { createFakeServer } from '../fakeServer';
import { FAKE_CODE } from '../fakeServer/accountRoutes';
import {
  answerQuestions,
  getStoredChoices,
  startExam,
} from '../player/playerSteps';
import { renderApp } from '../renderApp';
import { createFamily, IDENTIFIER, signIn } from './accountSteps';

setUpAppTests();

function renderSignedOut() {
  return renderApp({ server: createFamily().server });
}

async function startSignUp(identifier) {
  await pressButton('Create an account');
  await typeText('Mobile number or email', identifier);
  await typeText('Password', 'mango-season');
  await pressButton('Send code');
}

describe('sign-in', () => {
  it('opens Home for the first student', async () => {
    await renderSignedOut();

    await signIn();

    expect(
      await screen.findByRole('button', {
        name: 'Ananya, Class 6. Switch child',
      }),
    ).toBeOnTheScreen();
  });

  it('shows an error under each invalid field', async () => {
    await renderSignedOut();

    await signIn('12345', '');

    expect(
      screen.getByText('Enter a 10-digit mobile number or an email address.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('explains a refused password', async () => {
    await renderSignedOut();

    await signIn(IDENTIFIER, 'wrong-password');

    expect(
      screen.getByText(/These details do not match an account/),
    ).toBeOnTheScreen();
  });

  it('explains that the device is offline', async () => {
    const app = await renderSignedOut();
    await app.setOnline(false);

    await signIn();

    expect(screen.getByText(/We could not reach Padak/)).toBeOnTheScreen();
  });

  it('offers only email when the server cannot send an SMS', async () => {
    const server = createFakeServer();
    server.state.appConfig.smsAvailable = false;

    await renderApp({ server });

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  it('switches to Hindi', async () => {
    await renderSignedOut();

    await pressControl('radio', 'हिन्दी');

    expect(
      screen.getByRole('button', { name: 'साइन इन करें' }),
    ).toBeOnTheScreen();
  });
});

describe('sign-up code', () => {
  it('shows an error when it is wrong', async () => {
    await renderSignedOut();
    await startSignUp('98765 43210');

    await typeText('6-digit code', '000000');
    await pressButton('Verify');

    expect(
      await screen.findByRole('alert', { name: /This code is not right/ }),
    ).toBeOnTheScreen();
  });

  it('can be resent only after 30 seconds', async () => {
    await renderSignedOut();
    await startSignUp('98765 43210');
    expect(
      await screen.findByRole('button', { name: 'Send a new code in 00:30' }),
    ).toBeDisabled();

    await runTimers(30_000);
    await pressButton('Send a new code');

    expect(await screen.findByText('We sent a new code.')).toBeOnTheScreen();
  });

  it('leads the owner of an existing account to sign-in', async () => {
    await renderSignedOut();
    await startSignUp(IDENTIFIER);
    await typeText('6-digit code', FAKE_CODE);

    await pressButton('Verify');
    await pressButton('Sign in');

    expect(
      screen.getByRole('button', { name: 'Forgot password?' }),
    ).toBeOnTheScreen();
  });
});

it('resets a forgotten password and signs in', async () => {
  const app = await renderSignedOut();
  await typeText('Mobile number or email', IDENTIFIER);

  await pressButton('Forgot password?');
  await pressButton('Send code');
  await typeText('6-digit code', FAKE_CODE);
  await typeText('New password', 'mango-season');
  await pressButton('Save and sign in');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(app.server.state.accounts).toMatchObject([
    { password: 'mango-season' },
  ]);
});

describe('expired session', () => {
  it('asks for the password outside a test, until sign-in', async () => {
    const app = await renderApp(createFamily());
    app.server.revokeSessions();
    await app.setAppState('active');
    await screen.findByRole('heading', { name: 'Sign in again' });

    await signIn();

    await waitFor(() =>
      expect(
        screen.queryByRole('heading', { name: 'Sign in again' }),
      ).not.toBeOnTheScreen(),
    );
  });

  it('uploads the answers of a running exam after sign-in over it', async () => {
    const app = await startExam();
    app.server.revokeSessions();
    await answerQuestions(['C']);
    await runTimers(SYNC_INTERVAL_MS);

    await signIn(app.server.state.accounts[0].identifier);
    await runTimers(SYNC_INTERVAL_MS);

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(getStoredChoices(app.server)).toEqual([2]);
  });
});
