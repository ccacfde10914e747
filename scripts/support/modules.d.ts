declare module '@shopify/react-native-skia/lib/commonjs/skia/web' {
  export { JsiSkApi } from '@shopify/react-native-skia/lib/typescript/src/skia/web';
}

declare module 'canvaskit-wasm/bin/full/canvaskit' {
  export { default } from 'canvaskit-wasm';
}
