import { ports } from './src/platform';
import { startApp } from './src/shell/start-app';

// With no address, paths are relative: the web build's backend is its own origin.
startApp({ ports, backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL ?? '' });
