import Constants from 'expo-constants';
import { ports } from '../src/platform';
import { startApp } from '../src/shell/start-app';

// On a phone, localhost is the phone. The development backend is on the machine that served this code.
const devMachine = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? globalThis.location?.hostname ?? 'localhost';

startApp({ ports, backendUrl: String(process.env.EXPO_PUBLIC_BACKEND_URL).replace('//localhost', `//${devMachine}`) });
