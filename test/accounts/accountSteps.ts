import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, pressControl, typeText } from '../appSteps';
import { createFakeServer } from '../fakeServer';
import { FIXTURE_PASSWORD } from '../fakeServer/fixtures';
import type { FakeAccount } from '../fakeServer/state';
import type { RenderOptions } from '../renderWithRuntime';

export const IDENTIFIER = 'lakshmi@example.com';

/** A server with one account: Ananya in Class 6, then Kabir in Class 4. */
export function createFamily(): Required<Pick<RenderOptions, 'server'>> & {
  signedInAs: FakeAccount;
} {
  const server = createFakeServer();
  const signedInAs = server.fixtures.createAccount({
    identifier: IDENTIFIER,
    students: [{}, { name: 'Kabir Rao', classLevel: 4 }],
  });
  return { server, signedInAs };
}

export async function selectBirthDate(date: Date): Promise<void> {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementationOnce(({ onValueChange }) =>
        onValueChange?.(event, date),
      );
    await pressControl('button', 'Date of birth');
  } else {
    await pressControl('button', 'Date of birth');
    // The native picker has no role or label in JavaScript.
    fireEvent(
      screen.UNSAFE_getByProps({ display: 'spinner' }),
      'valueChange',
      event,
      date,
    );
    await pressControl('button', 'Done');
  }
}

export async function giveConsent(): Promise<void> {
  await pressControl('checkbox', /parent or guardian, and I agree/);
  await pressButton('Continue');
}

export async function signIn(
  identifier = IDENTIFIER,
  password = FIXTURE_PASSWORD,
): Promise<void> {
  await typeText('Mobile number or email', identifier);
  await typeText('Password', password);
  await pressControl('button', 'Sign in');
}

export async function openSetting(name: string): Promise<void> {
  await pressControl('tab', 'Settings');
  await pressControl('button', name);
}

export async function signOut(): Promise<void> {
  await openSetting('Sign out');
  await pressControl('button', 'Yes, sign out');
}

export async function switchStudent(name: string): Promise<void> {
  await pressControl('tab', 'Home');
  await pressControl('button', /Switch child/);
  await pressControl('radio', name);
}

export async function requestDeletion(
  password = FIXTURE_PASSWORD,
): Promise<void> {
  await openSetting('Request data deletion');
  await typeText('Password', password);
  await pressControl('button', 'Request deletion');
  await pressControl('button', 'Yes, delete');
}
