import { mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';

import { SAMPLES } from '@/__tests__/support/samplePhotos';
import { launchOptions } from '@/scripts/support/chromium';
import { serveWeb } from '@/scripts/web/server';

export { expect, SAMPLES };

export const test = base.extend({
  origin: [
    async ({}, provide) => {
      const { server, origin } = await serveWeb(0);
      await provide(origin);
      server.close();
    },
    { scope: 'worker' },
  ],

  cameraFile: [
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'flatleaf-camera-'));
      await provide(join(folder, 'camera.mjpeg'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ cameraFile }, provide) =>
      provide(
        launchOptions(
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${cameraFile}`,
        ),
      ),
    { scope: 'worker' },
  ],

  /** Sets the frames (JPEG paths or bytes, all of one size) that the camera loops through from its next start. */
  aimCamera: [
    async ({ cameraFile }, provide) => {
      const aim = (...frames) => {
        const jpegs = frames.map((frame) => (typeof frame === 'string' ? readFileSync(frame) : frame));
        writeFileSync(`${cameraFile}.next`, Buffer.concat(jpegs));
        renameSync(`${cameraFile}.next`, cameraFile);
      };
      aim(SAMPLES[0]);
      await provide(aim);
    },
    { auto: true },
  ],

  baseURL: ({ origin }, provide) => provide(origin),

  // Every test fails on an uncaught error, or on a request to another origin, even one that the browser blocked.
  page: async ({ page, context, origin }, provide) => {
    const faults = [];
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith('data:') && new URL(url).origin !== origin) faults.push(`Request to ${url}`);
    });
    page.on('console', (message) => {
      if (/violates the following Content Security Policy/.test(message.text())) faults.push(message.text());
    });
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    await provide(page);
    expect(faults).toEqual([]);
  },
});
