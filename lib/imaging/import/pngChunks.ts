const FIRST_CHUNK = 8;

/** The data of the first chunk of a type, such as "IEND". */
export function findPngChunk(png: Uint8Array, type: string): Uint8Array | undefined {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  const code = [...type].reduce((word, letter) => word * 256 + letter.charCodeAt(0), 0);
  for (let at = FIRST_CHUNK; at + 8 <= png.length; at += 12 + view.getUint32(at)) {
    if (view.getUint32(at + 4) === code) return png.subarray(at + 8, at + 8 + view.getUint32(at));
  }
}
