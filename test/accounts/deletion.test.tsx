import { screen } from '@testing-library/react-native';
import { pressControl, setUpAppTests, typeText } from '../appSteps';
import { renderApp } from '../renderApp';
import {
  createFamily,
  openSetting,
  requestDeletion,
  signIn,
} from './accountSteps';

setUpAppTests();

it('shows a wrong password under its field and creates no request', async () => {
  const app = await renderApp(createFamily());

  await requestDeletion('wrong-password');

  expect(
    screen.getByRole('alert', { name: 'This password is not right.' }),
  ).toBeOnTheScreen();
  expect(app.server.state.deletionRequests).toEqual([]);
});

it.each([
  ['pending', 'Pending'],
  ['completed', 'Completed'],
])(
  'links from the sign-in screen to the status %s, after a restart',
  async (status, expectedLabel) => {
    const app = await renderApp({ signedIn: true });
    await requestDeletion();
    app.server.state.deletionRequests[0].status = status;
    await app.restart();

    await pressControl('button', 'See its status and receipt');

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

it('explains an unknown receipt code', async () => {
  await renderApp({ signedIn: true });
  await openSetting('Deletion status');

  await typeText('Receipt code', '0000-0000-0000-0000');
  await pressControl('button', 'Check status');

  expect(
    screen.getByRole('alert', { name: /No request has this code/ }),
  ).toBeOnTheScreen();
});

describe('a student with a pending deletion', () => {
  beforeEach(async () => {
    await renderApp(createFamily());
    await requestDeletion();
    await signIn();
  });

  it('sees only its status', () => {
    expect(
      screen.getByText(/You asked us to delete Ananya Rao's data/),
    ).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  it('returns to Home after withdrawing it', async () => {
    await pressControl('button', 'Withdraw the request');

    expect(
      screen.getByRole('button', { name: 'Ananya, Class 6. Switch child' }),
    ).toBeOnTheScreen();
  });

  it('does not affect a sibling', async () => {
    await pressControl('radio', 'Kabir Rao');

    expect(
      screen.getByRole('button', { name: 'Kabir, Class 4. Switch child' }),
    ).toBeOnTheScreen();
  });
});
