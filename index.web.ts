import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { App } from 'expo-router/build/qualified-entry';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';

import { VENDOR_URLS } from './lib/device/runtime/vendorUrls';

// Skia's module reads CanvasKit as it loads, so no route may load before it.
void LoadSkiaWeb({ locateFile: () => VENDOR_URLS.canvasKit }).then(() => renderRootComponent(App));
