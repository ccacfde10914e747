import { Platform } from 'react-native';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

export const isIos = Platform.OS === 'ios';

export const newPhone = () => ({
  // What the user and the system will do. A test sets these.
  allows: { camera: true, savingPhotos: true, pickingPhotos: true },
  /** Empty or null: the user cancels the picker. */
  photosToPick: [] as NamedBytes[],
  fileToPick: null as NamedBytes | null,
  cancelsSaving: false,
  /** What the recogniser reads in any picture that it can decode. */
  recognisedLines: [] as string[] | Promise<string[]>,
  /** A longer write fails half done. */
  freeBytes: 8e9,
  /** What the camera sees as a still is asked for, as a JPEG. Without one, the first sample. */
  inView: (_isProbe: boolean): Uint8Array | undefined => undefined,
  /** On iOS a camera that fails then reports that it is ready. One that another app holds on Android says nothing. */
  cameraStart: 'ready' as 'ready' | 'fails' | 'silent',
  /** How long the camera takes over a still. */
  captureMs: 0,
  /** How many submissions from now on the GPU drops. On iOS it also drops all while the app is away. */
  droppedDrawings: 0,
  /** Runs before each SQL statement, and may hold it up or fail it. */
  onSql: async (_source: string) => {},
  /** Runs before each picture is drawn. */
  onDraw: (_size: { width: number; height: number }) => {},

  // What the app has done. A test reads these.
  asked: new Set<'camera' | 'savingPhotos'>(),
  shared: [] as { files?: NamedBytes[]; mimeType?: string; text?: string }[],
  gallery: [] as NamedBytes[],
  clipboard: '',
  ticks: 0,
  awakeFor: new Set<string>(),
  /** The size of each file, or piece of one, that was read into JavaScript. */
  reads: [] as number[],
  picturesDrawn: 0,
  settingsOpened: 0,
});

/** The one phone that all the fakes share. */
export const phone = newPhone();

export const nativeError = (code: string, message: string) => Object.assign(new Error(message), { code });

export function permission(name: 'camera' | 'savingPhotos', { ask }: { ask: boolean }) {
  if (ask) phone.asked.add(name);
  const asked = phone.asked.has(name);
  const granted = asked && phone.allows[name];
  const status = asked ? (granted ? 'granted' : 'denied') : 'undetermined';
  return { status, granted, canAskAgain: status !== 'denied', expires: 'never' };
}
