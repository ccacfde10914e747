import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

export function findOnPath(...names: string[]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

export function findChromium(): string | undefined {
  const installed = process.env.CHROMIUM ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');
  return installed ?? [chromium.executablePath()].find(existsSync);
}

export function launchOptions(...args: string[]): LaunchOptions {
  // Skia needs WebGL, which a machine without a GPU has only through SwiftShader.
  return { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader', '--disable-quic', ...args] };
}
