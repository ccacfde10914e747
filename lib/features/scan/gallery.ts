import { AppState } from 'react-native';
import { create } from 'zustand';

import { GalleryDenied, type PickedFile } from '@/lib/device/files/pickedFile';
import { pickPhotos } from '@/lib/device/files/pickers';

/** The photo picker needs no permission, so a refusal is known only once the system has given one. */
export const useGallery = create(() => ({ isDenied: false }));

export async function pickFromGallery(limit: number): Promise<PickedFile[]> {
  try {
    return await pickPhotos(limit);
  } catch (error) {
    if (error instanceof GalleryDenied) {
      useGallery.setState({ isDenied: true });
      // The user may allow it in Settings, which means leaving the app.
      const leaving = AppState.addEventListener('change', (state) => {
        if (state !== 'background') return;
        useGallery.setState({ isDenied: false });
        leaving.remove();
      });
    }
    throw error;
  }
}
