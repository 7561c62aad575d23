import { fireEvent, screen } from '@testing-library/react-native';
import { openLink, runTimers, setUpAppTests } from '../appSteps';
import { createFakeServer } from '../fakeServer';

setUpAppTests();

async function openCatalogue() {
  const server = createFakeServer();
  server.fixtures.createSession({ startsAt: '2027-01-31T04:30:00Z' });
  server.fixtures.createExam({
    code: 'RMO',
    title: 'Regional Maths Olympiad',
    minClass: 8,
  });
  const app = await openLink('exams', { server, signedIn: true });
  await screen.findByText('Regional Maths Olympiad');
  return app;
}

it("shows an exam's classes and next date", async () => {
  await openCatalogue();

  expect(screen.getByText('Class 1–10 · 31 Jan')).toBeOnTheScreen();
});

it('skips the date of a session that the student has already sat', async () => {
  const server = createFakeServer();
  const signedInAs = server.fixtures.createAccount();
  const { id: sessionId, examId } = server.fixtures.createSession();
  server.fixtures.createEnrolment({
    studentId: signedInAs.students[0].id,
    sessionId,
    status: 'submitted',
  });
  server.fixtures.createSession({ examId, startsAt: '2027-02-14T04:30:00Z' });

  await openLink('exams', { server, signedInAs });

  expect(await screen.findByText('Class 1–10 · 14 Feb')).toBeOnTheScreen();
});

it("filters by the student's class", async () => {
  await openCatalogue();

  fireEvent.press(screen.getByRole('radio', { name: 'For Class 6' }));

  expect(screen.getByText('Mathematics Olympiad')).toBeOnTheScreen();
  expect(screen.queryByText('Regional Maths Olympiad')).toBeNull();
});

it('is readable after an offline restart', async () => {
  const app = await openCatalogue();
  await runTimers(1000);
  await app.setOnline(false);

  await app.restart();
  fireEvent.press(await screen.findByRole('tab', { name: 'Exams' }));

  expect(await screen.findByText('Class 1–10 · 31 Jan')).toBeOnTheScreen();
});
