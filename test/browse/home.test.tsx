import { screen } from '@testing-library/react-native';
import { pressButton, runTimers, setUpAppTests } from '../appSteps';
import { createFakeServer } from '../fakeServer';
import { renderApp } from '../renderApp';

setUpAppTests();

function openHome(enrolments, server = createFakeServer()) {
  const signedInAs = server.fixtures.createAccount();
  for (const {
    title = 'Mathematics Olympiad',
    startsAt,
    status = 'enrolled',
  } of enrolments) {
    const session = server.fixtures.createSession({
      examId: server.fixtures.createExam({ title }).id,
      startsAt,
    });
    server.fixtures.createEnrolment({
      studentId: signedInAs.students[0].id,
      sessionId: session.id,
      status,
    });
  }
  return renderApp({ server, signedInAs });
}

it('counts down to the nearest exam', async () => {
  await openHome([
    { title: 'English Olympiad', startsAt: '2027-02-14T04:30:00Z' },
    { title: 'Science Olympiad', startsAt: '2027-01-24T23:12:30Z' },
  ]);

  expect(
    await screen.findByRole('heading', { name: 'Science Olympiad' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/^(07|18|42)$/)).toHaveLength(3);
});

it('offers the exam when its window opens', async () => {
  await openHome([{ startsAt: '2027-01-17T04:31:00Z' }]);
  await screen.findByRole('button', { name: 'Get ready' });

  await runTimers(60_000);

  expect(
    await screen.findByRole('button', { name: 'Go to exam' }),
  ).toBeOnTheScreen();
});

it.each([
  ['submitted', 'Result soon'],
  ['resultPublished', 'Result out'],
  ['absent', 'Missed'],
])(
  'labels an enrolment with status %s as "%s"',
  async (status, expectedLabel) => {
    await openHome([{ startsAt: '2027-01-16T04:30:00Z', status }]);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  },
);

it("suggests only the other exams of the student's class", async () => {
  const server = createFakeServer();
  server.fixtures.createExam({ title: 'Science Olympiad' });
  server.fixtures.createExam({ title: 'Regional Maths Olympiad', minClass: 8 });

  await openHome([{ startsAt: '2027-02-14T04:30:00Z' }], server);

  expect(
    await screen.findByRole('button', { name: /Olympiad/ }),
  ).toHaveTextContent(/^Science Olympiad/);
});

it.each(['enrolled', 'submitted'])(
  'requests no suggestions on the day of an exam with status %s',
  async status => {
    const app = await openHome([{ startsAt: '2027-01-17T04:30:00Z', status }]);

    await screen.findByText('Mathematics Olympiad');
    await runTimers(1000);

    expect(app.server.requests.map(({ route }) => route)).not.toContain(
      'GET /exams',
    );
  },
);

it('leads to the catalogue when every enrolment is finished', async () => {
  await openHome([{ startsAt: '2027-01-16T04:30:00Z', status: 'submitted' }]);

  await pressButton('Choose an exam');

  expect(screen.getByRole('tab', { name: 'Exams' })).toBeSelected();
});

it('loads after Retry when the server has failed', async () => {
  const server = createFakeServer();
  const restoreRoute = server.refuseRoute(
    'GET /enrolments',
    500,
    'internal_error',
  );
  await renderApp({ server, signedIn: true });
  await runTimers(30_000);
  restoreRoute();

  await pressButton('Retry');

  expect(
    await screen.findByText('You are not enrolled in any exam yet'),
  ).toBeOnTheScreen();
});
