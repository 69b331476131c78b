import { runNode } from './run-node';

/** Runs Expo's command line, kept from calling Expo's servers. */
export const runExpo = (args: string[], env: Record<string, string> = {}): Promise<boolean> =>
  runNode([require.resolve('expo/bin/cli'), ...args], { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env });

export async function exportApp(folder: string, args: string[], env?: Record<string, string>): Promise<void> {
  if (!(await runExpo(['export', '--output-dir', folder, ...args], env)))
    throw new Error('Expo did not export the app; its message is above.');
}
