import { existsSync } from 'node:fs';
import path from 'node:path';
import { StartupError } from '../backend/src/common/startup.js';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];
const MAC_APPS = ['Chromium', 'Google Chrome'];

function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const usualPlaces = [
    ...COMMANDS.flatMap(command =>
      PATH.split(path.delimiter).map(folder => path.join(folder, command)),
    ),
    ...MAC_APPS.map(app => `/Applications/${app}.app/Contents/MacOS/${app}`),
  ];
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : usualPlaces).find(
    existsSync,
  );
  if (found) return found;
  throw new StartupError(
    'Chromium was not found. Install it or Chrome, or set CHROMIUM_PATH to its program.',
  );
}

/** Playwright's launch options for the browser that is already on this machine. */
export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});
