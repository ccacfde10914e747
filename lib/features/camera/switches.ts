import { create } from 'zustand';

import { changeSettings, useStoredSettings } from '@/lib/features/settings/settings';

type CameraSwitch = 'liveOutline' | 'handsFree';

// Not stored: a phone that was only hot, busy or full gets another try at the next launch.
const useSuspended = create<Partial<Record<CameraSwitch, boolean>>>(() => ({}));

export function useSwitch(name: CameraSwitch): boolean {
  const isSuspended = useSuspended((suspended) => suspended[name]);
  return useStoredSettings((settings) => settings[name]) && !isSuspended;
}

export async function setSwitch(name: CameraSwitch, on: boolean): Promise<void> {
  useSuspended.setState({ [name]: false });
  await changeSettings({ [name]: on });
}

/** Turns a switch off until it is tapped or the app restarts. */
export const suspend = (name: CameraSwitch) => useSuspended.setState({ [name]: true });
