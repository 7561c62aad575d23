import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { CaptureProtection } from 'react-native-capture-protection';
import { createNativeProctor } from '../../src/platform/native/proctor/createNativeProctor';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-face-detector', () => ({}));
jest.mock('react-native-audio-api', () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
});

it("does not report iOS's inactive state as leaving", () => {
  const presences = [];
  createNativeProctor().subscribeToPresence(presence =>
    presences.push(presence),
  );
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background'].forEach(state =>
    emitAppState(state),
  );

  expect(presences).toEqual(['foreground', 'background']);
});

describe('screen protection', () => {
  it('keeps the screen awake and blocks screenshots', async () => {
    createNativeProctor().protectScreen();

    await waitFor(() =>
      expect(CaptureProtection.prevent).toHaveBeenCalledTimes(1),
    );
    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
    expect(CaptureProtection.allow).not.toHaveBeenCalled();
  });

  it('undoes both on release', async () => {
    const releaseScreen = createNativeProctor().protectScreen();

    releaseScreen();

    await waitFor(() =>
      expect(CaptureProtection.allow).toHaveBeenCalledTimes(1),
    );
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});
