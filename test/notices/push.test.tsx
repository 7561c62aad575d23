import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePushGateway } from '../../dev/fakePushGateway';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { createFamily } from '../accounts/accountSteps';
import {
  openLink,
  pressButton,
  pressControl,
  runTimers,
  setUpAppTests,
} from '../appSteps';
import { createFakeNotifier } from '../fakeNotifier';
import { startExam } from '../player/playerSteps';
import { renderApp } from '../renderApp';
import { buildPushMessage, receivePush, tapPush } from './noticeSteps';

setUpAppTests();

function findNoticeHeading() {
  return screen.findByRole('heading', { name: 'Exam day tips' });
}

function listRegistrations({ server }) {
  return server.requests
    .filter(({ route }) => route === 'POST /devices/push-token')
    .map(({ body }) => body);
}

describe('a tap', () => {
  it('opens the notice from a cold start, as the sibling whom it concerns', async () => {
    const family = createFamily();
    const pushGateway = createFakePushGateway();
    const notice = family.server.fixtures.createNotice({ classLevel: 4 });
    pushGateway.emitOpen(
      buildPushMessage(notice, [family.signedInAs.students[1]]),
    );

    await renderApp({ ...family, services: { pushGateway } });

    expect(await findNoticeHeading()).toBeOnTheScreen();
    await pressButton('Back');
    expect(
      await screen.findByRole('button', { name: /^Kabir, Class 4/ }),
    ).toBeOnTheScreen();
  });

  it('keeps the active student when the notice is for both', async () => {
    const family = createFamily();
    const app = await renderApp(family);
    const notice = app.server.fixtures.createNotice();
    await app.setAppState('background');

    await tapPush(
      app,
      buildPushMessage(notice, [...family.signedInAs.students].reverse()),
    );
    await app.setAppState('active');

    expect(await findNoticeHeading()).toBeOnTheScreen();
    await pressButton('Back');
    expect(
      await screen.findByRole('button', { name: /^Ananya, Class 6/ }),
    ).toBeOnTheScreen();
  });

  it("is ignored for another account's student", async () => {
    const app = await renderApp(createFamily());
    const { fixtures } = app.server;

    await tapPush(
      app,
      buildPushMessage(
        fixtures.createNotice(),
        fixtures.createAccount().students,
      ),
    );

    expect(
      await screen.findByRole('button', { name: 'Browse exams' }),
    ).toBeOnTheScreen();
  });
});

describe('a message', () => {
  it('updates the bell', async () => {
    const family = createFamily();
    const app = await renderApp(family);
    await screen.findByRole('button', { name: 'Browse exams' });

    await receivePush(
      app,
      buildPushMessage(
        app.server.fixtures.createNotice(),
        family.signedInAs.students,
      ),
    );

    expect(
      await screen.findByRole('button', { name: 'Notices, 1 unread' }),
    ).toBeOnTheScreen();
  });

  it("is not shown when it is another account's", async () => {
    const app = await renderApp(createFamily());
    const { fixtures } = app.server;
    await screen.findByRole('button', { name: 'Browse exams' });

    await receivePush(
      app,
      buildPushMessage(
        fixtures.createNotice(),
        fixtures.createAccount().students,
      ),
    );

    expect(app.services.notifier.shownMessages).toEqual([]);
  });

  it('is neither shown nor opened during an exam', async () => {
    const app = await startExam();
    const message = buildPushMessage(
      app.server.fixtures.createNotice(),
      app.server.state.accounts[0].students,
    );

    await receivePush(app, message);
    await tapPush(app, message);

    expect(app.services.notifier.shownMessages).toEqual([]);
    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(app.server.state.noticeReads.size).toBe(0);
  });
});

describe('the permission', () => {
  async function openExamDetail() {
    const family = createFamily();
    const { session } = family.server.fixtures.createScheduledExam({
      startsAt: '2027-01-24T04:30:00Z',
    });
    const app = await openLink(`exams/${session.examId}`, family);
    await screen.findByRole('button', { name: 'Enrol' });
    return app;
  }

  it('is requested after the first enrolment only', async () => {
    const { notifier } = (await openExamDetail()).services;
    expect(notifier.permissionRequestCount).toBe(0);

    await pressButton('Enrol');
    await pressControl('button', 'Withdraw');
    await pressControl('button', 'Yes, withdraw');
    await pressControl('button', 'Enrol');

    expect(notifier.permissionRequestCount).toBe(1);
  });

  it('leads to a registration once it is granted', async () => {
    const app = await openExamDetail();

    await pressButton('Enrol');

    await waitFor(() => expect(listRegistrations(app)).toHaveLength(1));
  });

  function openSettingsWhileBlocked() {
    return openLink('settings', {
      signedIn: true,
      services: { notifier: createFakeNotifier('denied') },
    });
  }

  it('has a Settings row that opens the system settings while it is blocked', async () => {
    const app = await openSettingsWhileBlocked();

    await pressControl('button', /^Allow notifications/);

    expect(app.services.notifier.openedSettingsPages).toEqual([
      'notifications',
    ]);
  });

  it('takes effect on a return from the system settings', async () => {
    const app = await openSettingsWhileBlocked();
    await pressControl('button', /^Allow notifications/);

    await app.setAppState('background');
    app.services.notifier.permission.status = 'granted';
    await app.setAppState('active');

    await waitFor(() => expect(listRegistrations(app)).toHaveLength(1));
    expect(screen.queryByText('Allow notifications')).not.toBeOnTheScreen();
  });
});

describe('the registration', () => {
  it('follows a change of language', async () => {
    const app = await renderApp({
      signedIn: true,
      services: { notifier: createFakeNotifier('granted') },
    });
    await waitFor(() => expect(listRegistrations(app)).toHaveLength(1));

    await act(async () => usePreferencesStore.getState().setLanguage('hi'));
    await runTimers(0);

    expect(listRegistrations(app)).toMatchObject([
      { language: 'en' },
      { language: 'hi' },
    ]);
  });

  async function renderWithFailedRegistration() {
    const pushGateway = createFakePushGateway();
    const register = jest
      .spyOn(pushGateway, 'register')
      .mockRejectedValueOnce(new Error('NETWORK'));
    const app = await renderApp({
      signedIn: true,
      services: { pushGateway, notifier: createFakeNotifier('granted') },
    });
    await waitFor(() => expect(register).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Browse exams' });
    return { app, student: app.server.state.accounts[0].students[0] };
  }

  it('leaves pushToken null when it fails', async () => {
    const { student } = await renderWithFailedRegistration();

    expect(student.pushToken).toBeNull();
  });

  it('is repeated on reconnecting after a failure', async () => {
    const { app, student } = await renderWithFailedRegistration();

    await app.setOnline(false);
    await app.setOnline(true);

    await waitFor(() => expect(student.pushToken).toHaveLength(64));
  });
});
