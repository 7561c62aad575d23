import NetInfo from '@react-native-community/netinfo';
import { createNativeConnectivity } from './createNativeConnectivity';

it('reports each change once, and an unknown state as online', () => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [null, true, false, false, true].forEach(isConnected =>
    emitState({ isConnected }),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('turns off the reachability request to a third party', () => {
  createNativeConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});
