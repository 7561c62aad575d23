import { screen } from '@testing-library/react-native';
import {
  giveConsent,
  requestDeletion,
  selectBirthDate,
} from '../accounts/accountSteps';
import {
  pressButton,
  selectOption,
  setUpAppTests,
  typeText,
} from '../appSteps';
import { FAKE_CODE } from '../fakeServer/accountRoutes';
import { renderApp } from '../renderApp';

setUpAppTests();

it('acceptance 1: shows the empty Home after sign-up with a Class 4 profile', async () => {
  const app = await renderApp();

  await pressButton('Create an account');
  await typeText('Mobile number or e-mail', '98765 43210');
  await typeText('Password', 'mango-season');
  await pressButton('Send code');
  await typeText('6-digit code', FAKE_CODE);
  await pressButton('Verify');
  await giveConsent();
  await typeText("Student's name", 'Kabir Rao');
  await selectOption('Class', 'Class 4');
  await selectBirthDate(new Date(2017, 7, 9));
  await typeText("Parent's or guardian's name", 'Lakshmi Rao');
  await selectOption('State or union territory', 'Karnataka');
  await typeText('School name', 'Green Valley School');
  await typeText('City or village', 'Mysuru');
  await pressButton('Save profile');

  expect(
    await screen.findByText('You are not enrolled in any exam yet'),
  ).toBeOnTheScreen();
  expect(app.server.state.accounts).toMatchObject([
    {
      identifier: '+919876543210',
      students: [{ name: 'Kabir Rao', classLevel: 4, dob: '2017-08-09' }],
    },
  ]);
});

it('acceptance 12: signs the student out and leaves a pending deletion request', async () => {
  const app = await renderApp({ signedIn: true });

  await requestDeletion();

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(app.device.refreshToken).toBeUndefined();
  expect(app.server.state.deletionRequests).toMatchObject([
    { status: 'pending' },
  ]);
});
