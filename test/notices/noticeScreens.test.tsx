import { screen } from '@testing-library/react-native';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { createFamily } from '../accounts/accountSteps';
import {
  openLink,
  pressButton,
  pressControl,
  setUpAppTests,
} from '../appSteps';
import { renderApp } from '../renderApp';

setUpAppTests();

function createFamilyWithNotices(...noticeValues) {
  const family = createFamily();
  noticeValues.forEach(family.server.fixtures.createNotice);
  return family;
}

it('shows the two latest notices on Home', async () => {
  const family = createFamilyWithNotices(
    { title: 'First' },
    { title: 'Second' },
    { title: 'Third' },
  );
  const { fixtures } = family.server;
  fixtures.createEnrolment({
    studentId: family.signedInAs.students[0].id,
    sessionId: fixtures.createSession().id,
  });

  await renderApp(family);

  expect(
    await screen.findByRole('button', { name: /^Unread: Third/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

it('marks an opened notice as read in the list and on the bell', async () => {
  await renderApp(
    createFamilyWithNotices({ title: 'First' }, { title: 'Second' }),
  );
  await pressButton('Notices, 2 unread');

  await pressControl('button', /^Unread: Second/);
  await pressButton('Back');

  expect(await screen.findByLabelText(/^Second/)).toBeOnTheScreen();
  await pressButton('Back');
  expect(
    await screen.findByRole('button', { name: 'Notices, 1 unread' }),
  ).toBeOnTheScreen();
});

it('marks all notices as read', async () => {
  await openLink('notices', createFamilyWithNotices({}, {}));

  await pressControl('button', 'Mark all read');

  expect(screen.getAllByLabelText(/^Exam day tips/)).toHaveLength(2);
  expect(screen.queryByText('Mark all read')).not.toBeOnTheScreen();
});

async function openNoticeOffline() {
  const app = await openLink('notices', createFamilyWithNotices({}));
  await screen.findByText('Exam day tips');
  await app.setOnline(false);
  await pressControl('button', /Exam day tips/);
  return app;
}

it('opens a listed notice offline', async () => {
  await openNoticeOffline();

  expect(
    screen.getByRole('heading', { name: 'Exam day tips' }),
  ).toBeOnTheScreen();
});

it('marks a notice that was opened offline as read on reconnecting', async () => {
  const app = await openNoticeOffline();

  await app.setOnline(true);
  await pressButton('Back');

  expect(await screen.findByLabelText(/^Exam day tips/)).toBeOnTheScreen();
});

it('shows the Hindi version where there is one', async () => {
  usePreferencesStore.setState({ language: 'hi' });

  await openLink(
    'notices',
    createFamilyWithNotices(
      { title: 'English only' },
      { hindi: { title: 'छुट्टी', body: 'सोमवार को छुट्टी है।' } },
    ),
  );

  expect(await screen.findByText('छुट्टी')).toBeOnTheScreen();
  expect(screen.getByText('English only')).toBeOnTheScreen();
});

it("links an exam's notice to the exam", async () => {
  const family = createFamily();
  const exam = family.server.fixtures.createExam();
  const { id } = family.server.fixtures.createNotice({ exam, examId: exam.id });
  await openLink(`notices/${id}`, family);

  await pressButton('See the exam');

  expect(
    await screen.findByRole('button', { name: 'Enrol' }),
  ).toBeOnTheScreen();
});

it('explains a notice that was deleted after it was listed', async () => {
  const app = await openLink('notices', createFamilyWithNotices({}));
  await screen.findByText('Exam day tips');
  app.server.state.notices = [];

  await pressControl('button', /Exam day tips/);
  expect(screen.getByText('This notice is not here')).toBeOnTheScreen();
});

it('has an empty state', async () => {
  await openLink('notices', createFamily());

  expect(await screen.findByText('No notices yet')).toBeOnTheScreen();
});
