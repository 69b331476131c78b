import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome', 'chrome.exe'];

/** The installed Chromium or Chrome. Where there is none, Playwright looks for its own copy and says how to get one. */
function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  const places = [
    ...COMMANDS.flatMap((command) => searchPath.split(delimiter).map((folder) => join(folder, command))),
    '/snap/bin/chromium',
    '/opt/google/chrome/chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    join(process.env.LOCALAPPDATA ?? '', 'Chromium/Application/chrome.exe'),
    join(process.env.PROGRAMFILES ?? '', 'Google/Chrome/Application/chrome.exe'),
  ];
  return process.env.CHROMIUM || places.find((place) => existsSync(place));
}

// Chromium spends seconds of processor time in each new window on an address bar that nobody sees. Naming features here
// replaces Playwright's own list, so those of its that keep the browser off the network and the pages steady follow.
const FEATURES_OFF = [
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI',
  'MediaRouter,DialMediaRouteProvider,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch,LensOverlay',
  'Translate,HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,PaintHolding,DestroyProfileOnBrowserClose',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
];

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: [`--disable-features=${FEATURES_OFF.join()}`] };
