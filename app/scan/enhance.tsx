import { useLocalSearchParams } from 'expo-router';

import { EnhanceScreen } from '@/components/scan/enhance/EnhanceScreen';
import type { Origin } from '@/lib/features/scan/nextStep';

export default function EnhanceRoute() {
  const { page, from } = useLocalSearchParams<{ page: string; from?: Origin }>();
  return <EnhanceScreen pageId={page} from={from} />;
}
