import { screen } from '@testing-library/react-native';
import { openLink } from '../appSteps';
import { createFakeServer } from '../fakeServer';

beforeEach(() => jest.useFakeTimers());

it.each([
  ['current', 'This certificate is genuine'],
  ['earlier', 'This certificate has been superseded'],
  ['unknown', 'We could not find this certificate'],
])(
  'tells a signed-out visitor about the %s code',
  async (code, expectedTitle) => {
    const server = createFakeServer();
    const details = {
      initials: 'A. R.',
      examTitle: 'English Olympiad',
      classLevel: 6,
      award: 'merit',
    };
    server.state.certificates.push(
      { code: 'current', status: 'valid', ...details },
      { code: 'earlier', status: 'superseded', ...details },
    );

    await openLink(`verify/${code}`, { server });

    expect(
      await screen.findByRole('heading', { name: expectedTitle }),
    ).toBeOnTheScreen();
  },
);
