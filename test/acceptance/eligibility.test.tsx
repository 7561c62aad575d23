import { screen } from '@testing-library/react-native';
import { openLink } from '../appSteps';
import { createFakeServer } from '../fakeServer';

beforeEach(() => jest.useFakeTimers());

it('acceptance 2: disables Enrol for a Class 4 student on a Class 5 to 10 exam', async () => {
  const server = createFakeServer();
  const exam = server.fixtures.createExam({ minClass: 5, maxClass: 10 });
  const signedInAs = server.fixtures.createAccount({
    students: [{ classLevel: 4 }],
  });

  await openLink(`exams/${exam.id}`, { server, signedInAs });

  expect(await screen.findByRole('button', { name: 'Enrol' })).toBeDisabled();
  expect(screen.getByText('This exam is for Class 5 to 10')).toBeOnTheScreen();
});
