import { Redirect, Stack } from 'expo-router';
import { useEffect, useState } from 'react';

import { closeDraft, useDraftStore } from '@/lib/features/scan/draftStore';

const STEP_OPTIONS = {
  headerShown: false,
  gestureEnabled: false,
  animation: 'fade',
  animationDuration: 150,
} as const;

export function ScanStack() {
  const [draftId] = useState(() => useDraftStore.getState().draft?.id);

  // The browser's Back button leaves without asking, so the scan is kept for later.
  useEffect(
    () => () => {
      if (useDraftStore.getState().draft?.id === draftId) void closeDraft();
    },
    [draftId],
  );

  // After a reload no draft is open, and Documents offers to resume it.
  return draftId ? <Stack screenOptions={STEP_OPTIONS} /> : <Redirect href="/" />;
}
