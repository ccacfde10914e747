import { create } from 'zustand';

import { commit, query } from '@/lib/storage/library';
import type { Settings } from '@/lib/storage/records';

/** Filled at launch, before any screen shows. */
export const useStoredSettings = create(() => ({}) as Settings);

export async function loadSettings(): Promise<void> {
  const [stored] = await query(({ settings }) => settings.list());
  useStoredSettings.setState(stored);
}

export async function changeSettings(changes: Partial<Settings>): Promise<void> {
  await commit(({ settings }) => settings.update('app', changes));
  useStoredSettings.setState(changes);
}
