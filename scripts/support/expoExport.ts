import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');

export function expoExport(outputFolder: string, ...platforms: string[]): void {
  const options = [
    '--output-dir',
    outputFolder,
    ...platforms.flatMap((platform) => ['--platform', platform]),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
