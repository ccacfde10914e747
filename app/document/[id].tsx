import { useLocalSearchParams } from 'expo-router';

import { ViewerScreen } from '@/components/viewer/ViewerScreen';

export default function DocumentRoute() {
  return <ViewerScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
