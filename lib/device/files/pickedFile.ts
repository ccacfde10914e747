import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

/** A file from outside the app. Its size is known before it is read, so a huge one can be refused first. */
export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, never the user's own file. */
  release(): Promise<void>;
}

export type PickedKind = 'text' | 'pdf';

export class GalleryDenied extends UserError {
  constructor() {
    super(say('device.galleryDenied'));
  }
}
