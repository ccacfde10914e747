import { Buffer } from 'node:buffer';
import { crc32, deflateSync } from 'node:zlib';

import { joinWithoutMetadata, splitJpeg } from '@/lib/imaging/import/jpegSegments';

/** The XYZ of red, green and blue under D50, as each standard gives them. */
export const PRIMARIES = {
  sRGB: [0.43607, 0.22249, 0.01392, 0.38515, 0.71687, 0.09708, 0.14307, 0.06061, 0.7141],
  displayP3: [0.5151, 0.24118, -0.00105, 0.29197, 0.69224, 0.04188, 0.15715, 0.06658, 0.78438],
};

const words = (...values) => Buffer.from(Int32Array.from(values).buffer).swap32();
const fixed = (values) => words(...values.map((value) => Math.round(value * 65536)));
const text = (letters) => Buffer.from(letters, 'latin1');

function profileOf(primaries) {
  const xyz = (index) =>
    Buffer.concat([text('XYZ '), words(0), fixed(primaries.slice(3 * index, 3 * index + 3))]);
  const curve = Buffer.concat([
    text('para'),
    words(0, 3 << 16),
    fixed([2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045]),
  ]);
  const tags = [...'rgb'].flatMap((channel, index) => [
    [`${channel}XYZ`, xyz(index)],
    [`${channel}TRC`, curve],
  ]);
  let size = 132 + 12 * tags.length;
  const table = tags.map(([name, data]) =>
    Buffer.concat([text(name), words((size += data.length) - data.length, data.length)]),
  );
  const header = Buffer.alloc(128);
  Buffer.concat([words(size, 0, 4 << 24), text('mntrRGB XYZ ')]).copy(header);
  text('acsp').copy(header, 36);
  fixed([0.9642, 1, 0.8249]).copy(header, 68);
  return Buffer.concat([header, words(tags.length), ...table, ...tags.map(([, data]) => data)]);
}

/** The same JPEG data, declared to be in another colour space. */
export function withProfile(jpeg, primaries) {
  const body = Buffer.concat([text('ICC_PROFILE\0\x01\x01'), profileOf(primaries)]);
  const segment = Buffer.concat([Buffer.of(0xff, 0xe2), words(body.length + 2).subarray(2), body]);
  const [first, ...others] = splitJpeg(jpeg).filter((each) => each[1] !== 0xe2);
  return joinWithoutMetadata([first, new Uint8Array(segment), ...others]);
}

/** The same for a PNG. */
export function pngWithProfile(png, primaries) {
  const body = Buffer.concat([text('iCCPICC\0\0'), deflateSync(profileOf(primaries))]);
  const [header, pixels] = [png.subarray(0, 33), png.subarray(Buffer.from(png).indexOf('IDAT') - 4)];
  return new Uint8Array(Buffer.concat([header, words(body.length - 4), body, words(crc32(body)), pixels]));
}
