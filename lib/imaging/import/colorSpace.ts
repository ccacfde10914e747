import { inflate } from 'pako/lib/inflate.js';

import { headerSegments, isProfile } from './jpegSegments';
import { findPngChunk } from './pngChunks';

const JPEG_START = 0xff;
const PNG_START = 0x89;
/** After the segment's marker, length, name and part numbers. */
const PROFILE_START = 18;
const FIRST_TAG = 132;
const TAG_BYTES = 12;
/** "rXYZ". */
const RED_PRIMARY = 0x7258595a;
/** Profiles are told apart by the X of their red, which is 0.610 in Adobe RGB. Names are no guide. */
const RED_X = { srgb: 0.436, displayP3: 0.515 };

function hasRed(profile: Uint8Array, x: number): boolean {
  const view = new DataView(profile.buffer, profile.byteOffset, profile.length);
  const wordAt = (at: number) => (at + 4 <= profile.length ? view.getUint32(at) : 0);
  const end = Math.min(profile.length, FIRST_TAG + TAG_BYTES * wordAt(FIRST_TAG - 4));
  for (let tag = FIRST_TAG; tag < end; tag += TAG_BYTES) {
    if (wordAt(tag) === RED_PRIMARY) return Math.abs(wordAt(wordAt(tag + 4) + 8) / 65536 - x) < 0.005;
  }
  return false;
}

function profileOfJpeg(bytes: Uint8Array): Uint8Array | undefined {
  if (bytes[0] === JPEG_START) return headerSegments(bytes).find(isProfile)?.subarray(PROFILE_START);
}

function profileOfPng(bytes: Uint8Array): Uint8Array | undefined {
  const chunk = bytes[0] === PNG_START ? findPngChunk(bytes, 'iCCP') : undefined;
  try {
    // After the profile's name and the method of compression.
    return chunk && inflate(chunk.subarray(chunk.indexOf(0) + 2));
  } catch {
    // Decoders pass over a damaged profile too.
    return undefined;
  }
}

/** Whether this is a JPEG whose numbers are sRGB already, and so need no converting. */
export function isSrgbJpeg(bytes: Uint8Array): boolean {
  const profile = profileOfJpeg(bytes);
  return profile ? hasRed(profile, RED_X.srgb) : bytes[0] === JPEG_START;
}

export function isDisplayP3(bytes: Uint8Array): boolean {
  const profile = profileOfJpeg(bytes) ?? profileOfPng(bytes);
  return profile !== undefined && hasRed(profile, RED_X.displayP3);
}

// Display P3 and sRGB share their white and their transfer curve, and differ only in their primaries.
export const P3_TO_SRGB = `
uniform shader picture;

half4 main(float2 at) {
  float3 p3 = picture.eval(at).rgb;
  p3 = mix(p3 / 12.92, pow((p3 + 0.055) / 1.055, float3(2.4)), step(0.04045, p3));
  float3 rgb = saturate(float3(
    1.22494 * p3.r - 0.22494 * p3.g,
    1.04206 * p3.g - 0.04206 * p3.r,
    1.09827 * p3.b - 0.01964 * p3.r - 0.07863 * p3.g));
  return half4(mix(rgb * 12.92, 1.055 * pow(rgb, float3(1.0 / 2.4)) - 0.055, step(0.0031308, rgb)), 1.0);
}`;
