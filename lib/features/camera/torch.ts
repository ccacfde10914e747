import { create } from 'zustand';

import { useStoredSettings } from '@/lib/features/settings/settings';

// Camera mounts afresh for every page, so the choice is kept here for as long as its draft lasts.
const useTorchChoice = create<{ draftId?: string; on: boolean }>(() => ({ on: false }));

export function useTorch(draftId: string): boolean {
  const byDefault = useStoredSettings((settings) => settings.torchDefault);
  return useTorchChoice((choice) => (choice.draftId === draftId ? choice.on : byDefault));
}

export const chooseTorch = (draftId: string, on: boolean) => useTorchChoice.setState({ draftId, on });
