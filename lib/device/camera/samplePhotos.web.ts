import { Asset } from 'expo-asset';

export const SAMPLE_PHOTO_URIS = [
  require('@/assets/samples/page-1.jpg'),
  require('@/assets/samples/page-2.jpg'),
  require('@/assets/samples/page-3.jpg'),
].map((photo) => Asset.fromModule(photo).uri);
