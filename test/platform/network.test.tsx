import { NetworkStateType } from 'expo-network';
import { whenChanged } from '../../src/platform/network';

test('only a real change of connection is reported', () => {
  const reported: boolean[] = [];
  const portal = { type: NetworkStateType.WIFI, isConnected: true, isInternetReachable: false };
  const wifi = { ...portal, isInternetReachable: true };
  const mobile = { ...wifi, type: NetworkStateType.CELLULAR };
  const none = { type: NetworkStateType.NONE, isConnected: false, isInternetReachable: false };
  const hear = whenChanged((online) => reported.push(online));
  for (const state of [portal, wifi, wifi, mobile, mobile, mobile, none, mobile]) hear({ ...state });
  expect(reported).toEqual([true, true, true, false, true]);
});
