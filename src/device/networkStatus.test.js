import NetInfo from '@react-native-community/netinfo';
import { networkStatus } from './networkStatus.js';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns the reachability probe off', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('reads %j as isOnline %s', async (state, expected) => {
  NetInfo.refresh.mockResolvedValue(state);
  expect(await networkStatus.fetchIsOnline()).toBe(expected);
});

test('does not repeat an unchanged value', () => {
  const values = [];
  networkStatus.subscribe(isOnline => values.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  [true, true, false, false, true].forEach(isConnected =>
    emitState({ isConnected }),
  );
  expect(values).toEqual([true, false, true]);
});
