import { screen, waitFor } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  runTimers,
  selectOption,
  setUpAppTests,
  typeText,
} from '../appSteps';
import { createFakeServer } from '../fakeServer';
import { FAKE_CODE } from '../fakeServer/accountRoutes';
import { FIXTURE_PASSWORD } from '../fakeServer/fixtures';
import { answerQuestions, startExam } from '../player/playerSteps';
import { renderApp } from '../renderApp';
import { createFamily, openSetting, signOut } from './accountSteps';

setUpAppTests();

let family;
let student;

beforeEach(() => {
  family = createFamily();
  [student] = family.signedInAs.students;
});

describe('profile', () => {
  async function saveClassWithEnrolment() {
    const { fixtures } = family.server;
    fixtures.createEnrolment({
      studentId: student.id,
      sessionId: fixtures.createSession().id,
    });
    await renderApp(family);
    await openSetting('Edit profile');
    await selectOption('Class', 'Class 7');
    await pressControl('button', 'Save profile');
  }

  it('saves the school and city of a suggestion', async () => {
    family.server.fixtures.createAccount({
      students: [{ school: 'Lake View School', city: 'Hubballi' }],
    });
    await renderApp(family);
    await openSetting('Edit profile');

    await typeText('School name', 'lake');
    await pressControl('button', 'Lake View School');
    await pressControl('button', 'Save profile');

    expect(screen.getByText('Class 6 · Lake View School')).toBeOnTheScreen();
    expect(screen.getByText('Hubballi, Karnataka')).toBeOnTheScreen();
  });

  it('changes the class after the withdrawal of enrolments is confirmed', async () => {
    await saveClassWithEnrolment();

    await pressControl('button', 'Change class');

    expect(screen.getByText('Class 7 · Green Valley School')).toBeOnTheScreen();
    expect(family.server.state.enrolments).toEqual([]);
  });

  it('keeps the class when the withdrawal of enrolments is cancelled', async () => {
    await saveClassWithEnrolment();

    await pressControl('button', 'Cancel');

    expect(screen.getByRole('button', { name: 'Save profile' })).toBeEnabled();
    expect(student.classLevel).toBe(6);
  });

  it('disables a locked class', async () => {
    student.classLocked = true;
    await renderApp(family);

    await openSetting('Edit profile');

    expect(screen.getByRole('button', { name: 'Class' })).toBeDisabled();
  });

  it.each([
    ['Keep editing', 'Edit profile'],
    ['Leave', 'Settings'],
  ])(
    'asks before discarding changes, and %s shows %s',
    async (answer, expectedHeading) => {
      await renderApp(family);
      await openSetting('Edit profile');
      await typeText('City or village', 'Hubballi');

      await pressControl('button', 'Back');
      await pressControl('button', answer);

      expect(
        screen.getByRole('heading', { name: expectedHeading }),
      ).toBeOnTheScreen();
    },
  );
});

describe('preferences', () => {
  it.each([
    ['Notifications', { notifyEnabled: false }],
    ['Name on leaderboards', { showNameOnLeaderboard: true }],
  ])('saves the switch %s', async (name, expectedValues) => {
    await renderApp(family);
    await pressControl('tab', 'Settings');

    await pressControl('switch', name);

    expect(student).toMatchObject(expectedValues);
  });

  it('restores a switch that could not be saved', async () => {
    const app = await renderApp(family);
    await pressControl('tab', 'Settings');
    await app.setOnline(false);

    await pressControl('switch', 'Notifications');

    expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
    expect(screen.getByText(/We could not reach Padak/)).toBeOnTheScreen();
  });

  it('changes the language', async () => {
    await renderApp(family);
    await pressControl('tab', 'Settings');

    await selectOption('Language', 'हिन्दी');

    expect(screen.getByRole('heading', { name: 'सेटिंग' })).toBeOnTheScreen();
  });

  it('changes the theme', async () => {
    await renderApp(family);
    await pressControl('tab', 'Settings');

    await selectOption('Theme', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: '#F5F5F7',
    });
  });
});

describe('account', () => {
  it('changes the password', async () => {
    await renderApp(family);
    await openSetting('Change password');

    await typeText('Current password', FIXTURE_PASSWORD);
    await typeText('New password', 'mango-season');
    await pressControl('button', 'Save password');

    expect(family.signedInAs.password).toBe('mango-season');
  });

  it('changes the identifier with a code', async () => {
    await renderApp(family);
    await openSetting('Mobile number or email');

    await typeText('New mobile number or email', '9876543210');
    await typeText('Password', FIXTURE_PASSWORD);
    await pressButton('Send code');
    await typeText('6-digit code', FAKE_CODE);
    await pressControl('button', 'Verify');

    expect(
      screen.getByRole('button', { name: '+91 98765 43210' }),
    ).toBeOnTheScreen();
  });

  it('shares the downloaded data as a file', async () => {
    const app = await renderApp(family);

    await openSetting('Download my data');

    const [file] = app.services.fileSharer.sharedFiles;
    expect(file.fileName).toBe('padak-data.json');
    expect(atob(file.base64)).toContain('Ananya Rao');
  });

  it('removes the downloaded file at sign-out', async () => {
    const app = await renderApp(family);
    await openSetting('Download my data');

    await signOut();

    expect(app.services.fileSharer.sharedFiles).toEqual([]);
  });

  it("revokes another device's session when signing out everywhere", async () => {
    family.server.state.refreshTokens.set('tablet-token', family.signedInAs.id);
    await renderApp(family);

    await openSetting('Sign out everywhere');
    await pressControl('button', 'Yes, sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(family.server.state.refreshTokens.size).toBe(0);
  });

  it('warns at sign-out about answers that are not sent', async () => {
    const app = await startExam();
    await app.setOnline(false);
    await answerQuestions(['A']);
    await pressControl('button', 'Submit');
    await pressControl('button', 'Submit exam');
    await app.restart();

    await openSetting('Sign out');

    expect(screen.getByText('Some answers are not sent yet')).toBeOnTheScreen();
  });
});

describe('update prompt', () => {
  function queryPrompt() {
    return screen.queryByRole('heading', { name: 'Please update Padak' });
  }

  beforeEach(() => {
    family.server.state.appConfig.minimumAppVersion = '1.1.0';
  });

  it('starts the update of an old version', async () => {
    const startAppUpdate = jest.fn();
    await renderApp({ ...family, services: { startAppUpdate } });

    await pressButton('Update now');

    expect(startAppUpdate).toHaveBeenCalledTimes(1);
  });

  it('can be postponed for an exam', async () => {
    await renderApp(family);

    await pressControl('button', 'I have an exam right now');

    await waitFor(() => expect(queryPrompt()).not.toBeOnTheScreen());
  });

  it('stays hidden until a running exam is submitted', async () => {
    const server = createFakeServer();
    const app = await startExam({ server });
    server.state.appConfig.minimumAppVersion = '1.1.0';

    await app.restart();
    await screen.findByRole('timer');
    await runTimers(1000);
    expect(queryPrompt()).toBeNull();

    await pressControl('button', 'Submit');
    await pressControl('button', 'Submit exam');
    await pressControl('button', /Home/i);
    expect(queryPrompt()).toBeOnTheScreen();
  });
});
