import './lib/device/runtime/polyfills';
import 'expo-router/entry';
