import '@/lib/device/polyfills';
import 'expo-router/entry';
