import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { usePreferencesStore } from '../../src/store/preferencesStore';
import { createFakeServer } from '../fakeServer';
import { FIXTURE_PASSWORD } from '../fakeServer/fixtures';
import type { FakeAccount } from '../fakeServer/state';
import { pressButton, runTimers } from '../player/playerSteps';
import type { RenderOptions } from '../renderWithRuntime';

export const IDENTIFIER = 'lakshmi@example.com';
const MODAL_ANIMATION_MS = 500;

/** The steps below need fake timers. Preferences outlive a rendered app, so each test resets them. */
export function setUpAccountTests(): void {
  beforeEach(() => {
    jest.useFakeTimers();
    usePreferencesStore.setState(usePreferencesStore.getInitialState());
  });
}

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

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Presses a control, and lets a sheet or dialog finish its animation. */
export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited: it can be waiting for a dialog's answer.
  await act(async () => {
    fireEvent.press(control);
  });
  await runTimers(MODAL_ANIMATION_MS);
}

export async function selectOption(
  label: string,
  option: string,
): Promise<void> {
  await pressControl('button', label);
  await pressControl('radio', option);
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
  await typeText('Mobile number or e-mail', identifier);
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
