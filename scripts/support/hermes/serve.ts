// Runs inside the VM. An entry imports this first, as the app's entry imports its polyfills first.
import './hostGlobals';
import '@/lib/device/runtime/polyfills';

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { RESULT_PREFIX } from './protocol';

declare const request: { task: string; files: Record<string, string> };

export type Files = Record<string, Uint8Array>;

/** Runs the task that `runOnHermes` asked for, and prints its result. */
export function serve(tasks: Record<string, (files: Files) => Promise<unknown>>): void {
  const files = Object.fromEntries(
    Object.entries(request.files).map(([name, base64]) => [name, fromBase64(base64)]),
  );
  const encodeBytes = (_: string, value: unknown) =>
    value instanceof Uint8Array ? { base64: toBase64(value) } : value;
  tasks[request.task](files).then(
    (result) => console.log(RESULT_PREFIX + JSON.stringify(result, encodeBytes)),
    (error: Error) => console.log(error.stack),
  );
}
