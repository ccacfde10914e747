import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { transformSync, type TransformCaller } from '@babel/core';
import presetPackage from 'babel-preset-expo/package.json';
import { build, type Plugin } from 'esbuild';

import { RESULT_PREFIX } from './protocol';

const ROOT = join(__dirname, '../../..');
const CACHE = join(ROOT, 'node_modules/.cache/hermes', presetPackage.version);
const FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const VM = join(ROOT, 'node_modules/hermes-engine-cli', FOLDERS[process.platform] ?? '', 'hermes');

/** The published VM is built for x86-64 only. */
export const canRunHermes = spawnSync(VM, ['-version']).status === 0;

/** One file through the app's Babel preset, in its profile for Hermes before V1, which is this VM. */
function lower(filename: string): string {
  const source = readFileSync(filename, 'utf8');
  const cached = join(CACHE, createHash('sha1').update(source).digest('hex'));
  if (existsSync(cached)) return readFileSync(cached, 'utf8');
  const code = transformSync(source, {
    filename,
    cwd: ROOT,
    configFile: false,
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
    caller: {
      name: 'metro',
      platform: 'android',
      engine: 'hermes',
      isDev: false,
      supportsStaticESM: true,
    } as TransformCaller,
  })?.code;
  mkdirSync(CACHE, { recursive: true });
  writeFileSync(`${cached}.${process.pid}`, code ?? '');
  renameSync(`${cached}.${process.pid}`, cached);
  return code ?? '';
}

const babel: Plugin = {
  name: 'babel',
  setup: (bundler) =>
    bundler.onLoad({ filter: /\.[cm]?[jt]s$/ }, ({ path }) => ({ contents: lower(path), loader: 'js' })),
};

/** `entry` and all that it imports, resolved as Metro does for a phone. */
export async function bundleForHermes(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    absWorkingDir: ROOT,
    bundle: true,
    write: false,
    platform: 'neutral',
    format: 'iife',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    alias: { 'expo-crypto': './scripts/support/hermes/expoCrypto.ts' },
    external: ['@google-cloud/*'],
    supported: { 'dynamic-import': false, 'const-and-let': false },
    target: 'es2020',
    treeShaking: false,
    ignoreAnnotations: true,
    logLevel: 'silent',
    plugins: [babel],
  });
  return outputFiles[0].text;
}

export interface HermesRun {
  /** The name of one of the functions that the entry gave to `serve`. */
  task: string;
  files?: Record<string, Uint8Array>;
  heapMegabytes?: number;
  /** Compiles each function when it is first called, which starts seconds sooner and is no good for timing. */
  isLazy?: boolean;
}

/** Runs one task in a fresh VM, and returns what it returned. */
export function runOnHermes<Result>(
  bundle: string,
  { task, files = {}, heapMegabytes = 3000, isLazy = false }: HermesRun,
): Result {
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    const script = join(folder, 'main.js');
    const encoded = Object.entries(files).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString('base64'),
    ]);
    writeFileSync(
      script,
      `var request = ${JSON.stringify({ task, files: Object.fromEntries(encoded) })};\n${bundle}`,
    );
    const vm = spawnSync(VM, ['-w', isLazy ? '-lazy' : '-O', `-gc-max-heap=${heapMegabytes}M`, script], {
      encoding: 'utf8',
      maxBuffer: 2 ** 28,
    });
    const answer = vm.stdout.split('\n').find((line) => line.startsWith(RESULT_PREFIX));
    if (!answer) throw new Error(`Hermes: ${vm.stdout}${vm.stderr}`.slice(0, 2000));
    return JSON.parse(answer.slice(RESULT_PREFIX.length), (_, value) =>
      typeof value?.base64 === 'string' ? new Uint8Array(Buffer.from(value.base64, 'base64')) : value,
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
}
