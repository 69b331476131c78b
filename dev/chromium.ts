import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome', 'chrome.exe'];

/** The installed Chromium or Chrome. Where there is none, Playwright looks for its own copy and says how to get one. */
export function findChromium(env: Record<string, string | undefined> = process.env): string | undefined {
  const { CHROMIUM, PATH = '', PROGRAMFILES = '', LOCALAPPDATA = '' } = env;
  const places = [
    ...COMMANDS.flatMap((command) => PATH.split(delimiter).map((folder) => join(folder, command))),
    '/snap/bin/chromium',
    '/opt/google/chrome/chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    join(LOCALAPPDATA, 'Chromium/Application/chrome.exe'),
    join(PROGRAMFILES, 'Google/Chrome/Application/chrome.exe'),
  ];
  return CHROMIUM || places.find((place) => existsSync(place));
}
