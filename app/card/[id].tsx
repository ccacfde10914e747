import { useLocalSearchParams } from 'expo-router';

import { CardScreen } from '@/components/wallet/CardScreen';

export default function CardRoute() {
  return <CardScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
