// Runs before React Native's and Expo's own setup, which then adds Expo's TextDecoder, URL and structuredClone.
import { AbortController, AbortSignal } from 'abort-controller';

// What Node has and a phone lacks, or has only in some versions of Hermes.
const MISSING: [object, string[]][] = [
  [
    globalThis,
    ['Buffer', 'crypto', 'Crypto', 'CryptoKey', 'SubtleCrypto', 'WebAssembly', 'FinalizationRegistry'],
  ],
  [globalThis, ['Atomics', 'SharedArrayBuffer', 'BroadcastChannel', 'MessageChannel', 'MessagePort']],
  [globalThis, ['CompressionStream', 'DecompressionStream']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Array.prototype, ['toReversed', 'toSorted', 'toSpliced', 'with']],
];
for (const [owner, names] of MISSING) for (const name of names) delete owner[name];

// React Native's signal has no reason and no throwIfAborted, and its Blob cannot hold bytes.
Object.assign(globalThis, { AbortController, AbortSignal, navigator: { product: 'ReactNative' } });
Object.defineProperty(globalThis, 'Blob', {
  configurable: true,
  get: () => jest.requireActual('react-native/Libraries/Blob/Blob').default,
});
