import { getRandomValues } from 'expo-crypto';

import { installPolyfills } from './polyfillsForHermes';

installPolyfills(getRandomValues);
