/** Stands in for the native module, since the bare VM has no source of secure random bytes. */
export function getRandomValues(bytes: Uint8Array): Uint8Array {
  bytes.forEach((_, index) => (bytes[index] = Math.random() * 256));
  return bytes;
}
