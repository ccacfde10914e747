declare module '@shopify/react-native-skia/lib/commonjs/skia/web' {
  export { JsiSkApi } from '@shopify/react-native-skia/lib/typescript/src/skia/web';
}

declare module 'canvaskit-wasm/bin/full/canvaskit' {
  export { default } from 'canvaskit-wasm';
}

declare module '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface' {
  export { JsiSkSurface } from '@shopify/react-native-skia/lib/typescript/src/skia/web/JsiSkSurface';
}

declare module '@shopify/react-native-skia/lib/*/skia/web/JsiSkImage' {
  export { JsiSkImage } from '@shopify/react-native-skia/lib/typescript/src/skia/web/JsiSkImage';
}

declare module 'pako/lib/inflate.js' {
  export function inflate(data: Uint8Array): Uint8Array | undefined;
}
