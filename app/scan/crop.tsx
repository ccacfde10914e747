import { useLocalSearchParams } from 'expo-router';

import { CropScreen } from '@/components/scan/crop/CropScreen';
import type { Origin } from '@/components/scan/scanFlow';

export default function CropRoute() {
  const { page, from } = useLocalSearchParams<{ page: string; from?: Origin }>();
  return <CropScreen pageId={page} from={from} />;
}
