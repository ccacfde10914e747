import { execFileSync, type StdioOptions } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');

export function runExpo(args: string[], stdio: StdioOptions, env: Record<string, string> = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });
}

export function expoExport(outputFolder: string, ...platforms: string[]): void {
  const options = [
    '--output-dir',
    outputFolder,
    ...platforms.flatMap((platform) => ['--platform', platform]),
  ];
  runExpo(['export', ...options], ['ignore', 'ignore', 'inherit']);
}
