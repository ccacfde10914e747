import { router, Stack, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { closeDraft, useDraftStore } from '@/lib/features/scan/draftStore';

export function ScanStack() {
  const navigation = useNavigation();
  const isOpen = useDraftStore((state) => state.draft !== null);
  const [draftId] = useState(() => useDraftStore.getState().draft?.id);

  useFocusEffect(
    useCallback(() => {
      if (isOpen) return;
      // After a reload there is no screen behind, and Documents offers to resume.
      if (navigation.canGoBack()) navigation.goBack();
      else router.replace('/');
    }, [isOpen, navigation]),
  );

  // The browser's Back button leaves without asking, so the scan is kept for later.
  useEffect(
    () => () => {
      if (useDraftStore.getState().draft?.id === draftId) void closeDraft();
    },
    [draftId],
  );

  return (
    <Stack
      screenOptions={{ headerShown: false, gestureEnabled: false, animation: 'fade', animationDuration: 150 }}
    />
  );
}
