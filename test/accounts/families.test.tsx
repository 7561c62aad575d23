import { screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import {
  pressButton,
  pressControl,
  selectOption,
  setUpAppTests,
  typeText,
} from '../appSteps';
import { createFakeServer } from '../fakeServer';
import { renderApp } from '../renderApp';
import {
  createFamily,
  giveConsent,
  openSetting,
  selectBirthDate,
  signIn,
  signOut,
  switchStudent,
} from './accountSteps';

setUpAppTests();

/** Ananya has submitted the Science Olympiad, and has loaded it on Home and on Results. */
async function renderWithCachedExam() {
  const family = createFamily();
  const { fixtures } = family.server;
  const studentId = family.signedInAs.students[0].id;
  const exam = fixtures.createExam({ title: 'Science Olympiad' });
  const { session } = fixtures.createScheduledExam({ examId: exam.id });
  const enrolment = fixtures.createEnrolment({
    studentId,
    sessionId: session.id,
  });
  const submittedAt = '2027-01-17T04:30:00.000Z';
  fixtures.createAttempt({
    studentId,
    enrolmentId: enrolment.id,
    status: 'submitted',
    submittedAt,
    finalizedAt: submittedAt,
  });
  enrolment.status = 'submitted';
  const app = await renderApp(family);
  await screen.findAllByText('Science Olympiad');
  await pressControl('tab', 'Results');
  await screen.findAllByText('Science Olympiad');
  return app;
}

/** Searches Home too, which stays mounted under Results. */
async function queryExamTitles() {
  await pressControl('tab', 'Results');
  return screen.queryAllByText('Science Olympiad', {
    includeHiddenElements: true,
  });
}

it.each([true, false])(
  "shows a sibling nothing of the other's exam, with isOnline %s",
  async isOnline => {
    const app = await renderWithCachedExam();
    await app.setOnline(isOnline);

    await switchStudent('Kabir Rao');

    expect(await queryExamTitles()).toHaveLength(0);
  },
);

it("shows a second account nothing of the first one's exam, even when its own data cannot load", async () => {
  const app = await renderWithCachedExam();
  const otherAccount = app.server.fixtures.createAccount({
    students: [{ name: 'Zoya Khan' }],
  });
  await signOut();
  for (const route of ['GET /enrolments', 'GET /attempts', 'GET /results']) {
    app.server.refuseRoute(route, 500, 'internal_error');
  }

  await signIn(otherAccount.identifier);

  expect(await queryExamTitles()).toHaveLength(0);
});

it("restores a student's own cache offline after a switch back", async () => {
  const app = await renderWithCachedExam();
  await app.setOnline(false);

  await switchStudent('Kabir Rao');
  await switchStudent('Ananya Rao');

  expect(await screen.findAllByText('Science Olympiad')).not.toHaveLength(0);
});

it('leaves no profile or cached exam on the phone after sign-out', async () => {
  const { device } = await renderWithCachedExam();

  await signOut();

  expect(
    [...device.storedItems.values(), ...device.storedFiles.values()].join(),
  ).not.toMatch(/Ananya|Kabir|lakshmi|Science/);
});

it('keeps the selected child after a restart', async () => {
  const app = await renderApp(createFamily());
  await switchStudent('Kabir Rao');

  await app.restart();

  expect(
    await screen.findByRole('button', { name: 'Kabir, Class 4. Switch child' }),
  ).toBeOnTheScreen();
});

it("adds a child with the sibling's school and guardian, and switches to that child", async () => {
  const app = await renderApp({ signedIn: true });
  await openSetting('Add a child');
  await giveConsent();

  await typeText("Student's name", 'Meera Rao');
  await selectOption('Class', 'Class 2');
  await selectBirthDate(new Date(2019, 4, 20));
  await pressButton('Save profile');

  expect(
    await screen.findByRole('button', { name: 'Meera, Class 2. Switch child' }),
  ).toBeOnTheScreen();
  expect(app.server.state.accounts[0].students[1]).toMatchObject({
    school: 'Green Valley School',
    guardianName: 'Lakshmi Rao',
  });
});

it('names each missing field of a new profile', async () => {
  const server = createFakeServer();
  await renderApp({
    server,
    signedInAs: server.fixtures.createAccount({ students: [] }),
  });
  await giveConsent();

  await pressButton('Save profile');

  expect(
    screen.getAllByRole('alert').map(alert => alert.props.children),
  ).toEqual([
    "Enter the student's name.",
    'Choose a class.',
    'Enter the date of birth.',
    "Enter a parent's or guardian's name.",
    'Choose a state or union territory.',
    "Enter the school's name.",
    "Enter the school's city or village.",
  ]);
});

it('scrolls to a picker that is the first invalid field', async () => {
  await renderApp({ signedIn: true });
  await openSetting('Add a child');
  await giveConsent();
  await typeText("Student's name", 'Meera Rao');
  // React Native's mocks neither set innerViewRef nor measure a view.
  const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  scrollView.props.innerViewRef.current = {};
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_content, onSuccess) => onSuccess(16, 200));

  await pressButton('Save profile');

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 136 });
});

it('withholds the profile form until the guardian consents', async () => {
  await renderApp({ signedIn: true });
  await openSetting('Add a child');

  await pressButton('Continue');

  expect(
    screen.getByText('A parent or guardian must agree first.'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText("Student's name")).toBeNull();
});

it("states the server's photo retention period in the consent notice", async () => {
  const family = createFamily();
  family.server.state.appConfig.snapshotRetentionDays = 45;
  await renderApp(family);

  await openSetting('Add a child');

  expect(
    screen.getByText(/We delete them 45 days after the results/),
  ).toBeOnTheScreen();
});

it('does not offer a sixth child', async () => {
  const server = createFakeServer();
  await renderApp({
    server,
    signedInAs: server.fixtures.createAccount({
      students: [{}, {}, {}, {}, {}],
    }),
  });

  await pressControl('tab', 'Settings');

  expect(screen.getAllByRole('radio')).toHaveLength(5);
  expect(screen.queryByRole('button', { name: 'Add a child' })).toBeNull();
});
