import { newId } from '@/lib/device/runtime/ids';
import { discardFiles, readFile } from '@/lib/storage/library';

import type { DraftPage } from './draft';
import { photoPath, previewFolder, type DraftName } from './draftFolder';
import { changePage, currentDraft, draftPage, writeIntoDraft } from './draftStore';

// These files only save working a page out again, so failing to read or write one costs nothing else.

const EXTENSIONS = { survey: 'survey', preview: 'jpg', finished: 'jpg', thumbnail: 'jpg' } as const;
type Kind = keyof typeof EXTENSIONS;
const KINDS = Object.keys(EXTENSIONS) as Kind[];

/** What a kept file was made from. */
type Source<Of extends Kind> = Omit<NonNullable<DraftPage[Of]>, 'path'>;

/** All that goes when a page does. */
export const filesOfPage = (draft: DraftName, page: DraftPage) => [
  photoPath(draft, page.id),
  ...KINDS.flatMap((kind) => page[kind]?.path ?? []),
];

export const withoutKeptFiles = ({ survey, preview, finished, thumbnail, ...page }: DraftPage) => page;

/** Where the page's file of this kind is, if it was made from `source`. */
export function keptPath<Of extends Kind>(page: DraftPage, kind: Of, source: Partial<Source<Of>>) {
  const kept: (Record<string, unknown> & { path: string }) | undefined = page[kind];
  return kept && Object.entries(source).every(([name, value]) => kept[name] === value) ? kept.path : null;
}

export const readKept = async (path: string | null) => (path ? readFile(path).catch(() => null) : null);

export type FilesToKeep = { [Of in Kind]?: Source<Of> & { bytes: Uint8Array } };

async function replaceKept(pageId: string, files: FilesToKeep): Promise<void> {
  // This throws if the page's scan has closed, so that its files never land in the next one.
  const [draft, page] = [currentDraft(), draftPage(pageId)];
  const written: [Kind, { path: string }][] = [];
  for (const kind of KINDS) {
    if (!files[kind]) continue;
    const { bytes, ...source } = files[kind];
    const path = `${previewFolder(draft)}/${newId()}.${EXTENSIONS[kind]}`;
    await writeIntoDraft(draft, path, bytes);
    written.push([kind, { ...source, path }]);
  }
  const replaced = written.flatMap(([kind]) => page[kind]?.path ?? []);
  await changePage(pageId, () => Object.fromEntries(written));
  await discardFiles(replaced);
}

/** The manifest names a file only once it is whole, so a kill never leaves half of one in use. */
export const keep = (pageId: string, files: FilesToKeep) => replaceKept(pageId, files).catch(() => {});
