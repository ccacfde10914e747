import { useLocalSearchParams } from 'expo-router';

import { CropScreen } from '@/components/scan/crop/CropScreen';
import type { Origin } from '@/lib/features/scan/nextStep';

export default function CropRoute() {
  const { page, from } = useLocalSearchParams<{ page: string; from?: Origin }>();
  return <CropScreen pageId={page} from={from} />;
}
