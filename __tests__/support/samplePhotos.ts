import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The three drawn photos that the browser build offers. Their logos are red, green and blue. */
export const SAMPLES = [1, 2, 3].map((number) => join(__dirname, `../../assets/samples/page-${number}.jpg`));

export const sampleJpeg = (index = 0) => new Uint8Array(readFileSync(SAMPLES[index % SAMPLES.length]));

export const namedSample = (index = 0) => ({ name: `page-${index + 1}.jpg`, bytes: sampleJpeg(index) });
