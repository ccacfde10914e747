import { writeIfItFits } from '@/lib/storage/freeSpace';
import { discardFiles, library } from '@/lib/storage/library';

import { draftSchema, PURPOSES, type Draft } from './draft';
import { inCaptureOrder } from './pageIds';

export type DraftName = Pick<Draft, 'id' | 'purpose'>;

const ROOT = 'drafts';
const MANIFEST = /^draft-(\d+)\.json$/;
const PHOTO = /^(\d+-.+)\.(?:jpg|capture)$/;

const draftFolder = ({ purpose, id }: DraftName) => `${ROOT}/${purpose}-${id}`;
/** Where the draft writes, and deletes, a normalised original of its own. */
export const photoPath = (draft: DraftName, pageId: string) => `${draftFolder(draft)}/${pageId}.jpg`;
/** Where to read a page's photo, which may belong to the document being edited. */
export const originalPath = (draft: Draft, pageId: string) =>
  draft.pages.find(({ id }) => id === pageId)?.saved?.originalPath ?? photoPath(draft, pageId);
/** The bytes as the camera or picker gave them, kept until the original is safely written. */
export const capturePath = (draft: DraftName, pageId: string) => `${draftFolder(draft)}/${pageId}.capture`;
export const previewFolder = (draft: DraftName) => `${draftFolder(draft)}/previews`;
const manifestPath = (draft: DraftName, generation: number) =>
  `${draftFolder(draft)}/draft-${generation}.json`;

export async function listDrafts(): Promise<DraftName[]> {
  const names = await library().files.list(ROOT);
  return PURPOSES.flatMap((purpose) =>
    names
      .filter((name) => name.startsWith(`${purpose}-`))
      .map((name) => ({ purpose, id: name.slice(purpose.length + 1) })),
  );
}

async function namesMatching(draft: DraftName, pattern: RegExp): Promise<string[]> {
  const names = await library().files.list(draftFolder(draft));
  return names.flatMap((name) => pattern.exec(name)?.[1] ?? []);
}

/** The page ids of the photos on disk, in the order they were taken. */
export async function listPhotoIds(draft: DraftName): Promise<string[]> {
  return [...new Set(await namesMatching(draft, PHOTO))].sort(inCaptureOrder);
}

/** When the draft's last photo was taken or picked. One with no photo yet has the time of its manifest. */
export async function lastCapturedAt(draft: DraftName): Promise<number> {
  const { files } = library();
  const names = await files.list(draftFolder(draft));
  const photos = names.filter((name) => PHOTO.test(name)).sort((a, b) => parseInt(b, 10) - parseInt(a, 10));
  return files.writtenAt(`${draftFolder(draft)}/${photos[0] ?? names.find((name) => MANIFEST.test(name))}`);
}

async function generationsNewestFirst(draft: DraftName): Promise<number[]> {
  return (await namesMatching(draft, MANIFEST)).map(Number).sort((a, b) => b - a);
}

/** Writes a new manifest before deleting the old one, so that a kill always leaves a whole one. */
export async function writeManifest(draft: Draft): Promise<void> {
  const older = await generationsNewestFirst(draft);
  await writeIfItFits(
    manifestPath(draft, (older[0] ?? 0) + 1),
    new TextEncoder().encode(JSON.stringify(draft)),
  );
  await discardFiles(older.map((generation) => manifestPath(draft, generation)));
}

/** The newest manifest that is whole, or null. */
export async function readManifest(name: DraftName): Promise<Draft | null> {
  for (const generation of await generationsNewestFirst(name)) {
    try {
      const text = new TextDecoder().decode(await library().files.read(manifestPath(name, generation)));
      return { ...draftSchema.parse(JSON.parse(text)), id: name.id, purpose: name.purpose };
    } catch {
      continue;
    }
  }
  return null;
}

export const removeDraftFolder = (draft: DraftName) => library().files.remove(draftFolder(draft));
