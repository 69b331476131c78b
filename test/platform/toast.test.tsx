import { Alert, Platform } from 'react-native';
import { toast } from '../../src/platform/toast';
import { settle } from '../fakes/clock';

afterEach(settle);

test('an error stays long enough to read, and one that keeps coming does not stop the reading', () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const show = jest.fn();
  // React Native's Jest preset has no toast module.
  jest.spyOn(jest.requireActual('react-native'), 'ToastAndroid', 'get').mockReturnValue({ show, LONG: 1 });
  const errors = ['full', 'full', 'full', 'offline'];
  for (const message of errors) toast(message, 'error');
  expect({ alerts: alert.mock.calls.flat(), toasts: show.mock.calls }).toEqual(
    Platform.OS === 'ios'
      ? { alerts: ['full', 'offline'], toasts: [] }
      : { alerts: [], toasts: errors.map((message) => [message, 1]) },
  );
});
