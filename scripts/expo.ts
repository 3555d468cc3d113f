import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const MOBILE = path.join(ROOT, 'mobile');

/** Bundles the app for each platform into `folder`. Needs no network and no Expo account. */
export function exportApp(platforms: ('web' | 'android' | 'ios')[], folder: string, project = MOBILE): void {
  const options = [...platforms.flatMap((platform) => ['--platform', platform]), '--output-dir', folder];
  // Hermes ships its compiler for x64 only on Linux.
  if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: project,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    // Expo lists every asset. Only its errors are worth showing.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
