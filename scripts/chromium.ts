import { chromium, type LaunchOptions } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
  if (onPath) return onPath;

  if (!existsSync(chromium.executablePath())) {
    const install = [require.resolve('@playwright/test/cli'), 'install', '--no-shell', 'chromium'];
    execFileSync(process.execPath, install, { stdio: 'inherit' });
  }
  return chromium.executablePath();
}

/** Launches the browser at `CHROMIUM_PATH`, else one on `PATH`, else Playwright's own, installed if need be. */
export const chromiumOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: ['--disable-quic'],
});
