import { writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

/** Writes fitted weights as formatted JSON, to four figures. */
export async function writeWeights(path: string, weights: object): Promise<void> {
  const json = JSON.stringify(weights, (_, value) => {
    if (value instanceof Float32Array) return [...value];
    return typeof value === 'number' ? Number(value.toPrecision(4)) : value;
  });
  writeFileSync(path, await format(json, { ...(await resolveConfig(path)), parser: 'json' }));
}
