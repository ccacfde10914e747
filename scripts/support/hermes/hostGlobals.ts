// What React Native, Expo and the Hermes inside them provide before any of the app runs, and nothing more.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

declare const print: (...values: unknown[]) => void;

class TextEncoder {
  encode(text = ''): Uint8Array {
    const latin1 = unescape(encodeURIComponent(text));
    const bytes = new Uint8Array(latin1.length);
    for (let index = 0; index < bytes.length; index++) bytes[index] = latin1.charCodeAt(index);
    return bytes;
  }
}

Object.assign(globalThis, {
  global: globalThis,
  window: globalThis,
  self: globalThis,
  navigator: { product: 'ReactNative' },
  process: { env: {} },
  console: { log: print, warn: print, error: print },
  performance: { now: Date.now },
  TextDecoder,
  TextEncoder,
});
Object.assign(Symbol, { asyncIterator: Symbol.for('Symbol.asyncIterator') });
