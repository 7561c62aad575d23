import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { usePreferencesStore } from '../src/store/preferencesStore';
import { renderApp } from './renderApp';
import type { RenderedApp, RenderOptions } from './renderWithRuntime';

/** The longest time between an answer and its upload. */
export const SYNC_INTERVAL_MS = 5000;
const MODAL_ANIMATION_MS = 500;

/** The steps below need fake timers. Preferences outlive a rendered app, so each test resets them. */
export function setUpAppTests(): void {
  beforeEach(() => {
    jest.useFakeTimers();
    usePreferencesStore.setState(usePreferencesStore.getInitialState());
  });
}

export function runTimers(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app from the deep link to `path`. */
export function openLink(
  path: string,
  options: RenderOptions,
): Promise<RenderedApp> {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`padak://${path}`);
  return renderApp(options);
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** The handler's promise is not awaited: it can be waiting for a dialog's answer. */
function pressElement(
  element: ReturnType<typeof screen.getByRole>,
): Promise<void> {
  return act(async () => {
    fireEvent.press(element);
  });
}

export async function pressButton(name: string): Promise<void> {
  await pressElement(
    await screen.findByRole('button', { name, disabled: false }),
  );
}

/** Presses a control, and lets a sheet or dialog finish its animation. */
export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  await pressElement(await screen.findByRole(role, { name }));
  await runTimers(MODAL_ANIMATION_MS);
}

export async function selectOption(
  label: string,
  option: string,
): Promise<void> {
  await pressControl('button', label);
  await pressControl('radio', option);
}
