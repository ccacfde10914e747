import type { OutgoingFile } from '@/lib/device/outgoing/outgoingFile';
import { shareFiles, shareText } from '@/lib/device/outgoing/share';
import { newId } from '@/lib/device/runtime/ids';
import { noteTitle, type NoteText } from '@/lib/features/notes/notes';
import { useStoredSettings } from '@/lib/features/settings/settings';
import { cardSides } from '@/lib/features/wallet/cards';
import type { Job } from '@/lib/job';
import { commit } from '@/lib/storage/library';
import { withNewFiles } from '@/lib/storage/newFiles';
import type { Document, ShareRecord, WalletCard } from '@/lib/storage/records';

import { documentAsImages, documentAsPdf, imageFiles, pdfOfImages } from './outgoing';

type Entry = Pick<ShareRecord, 'fileName' | 'format'> & Partial<ShareRecord>;

const NO_LINKS = { documentId: null, noteId: null, cardId: null, textPath: null };

const record = (entry: Entry) =>
  commit(({ shares }) => shares.insert({ ...NO_LINKS, id: newId(), sharedAt: Date.now(), ...entry }));

/** The system never says whether the user went through with a share, so it is recorded as the sheet opens. */
function recordingOnOpen(
  share: (onOpen: () => void) => Promise<void>,
  write: () => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let written: Promise<void> | undefined;
    share(() => void (written = write().catch(reject))).then(() => resolve(written), reject);
  });
}

function shareAndRecord(
  name: string,
  files: OutgoingFile[],
  format: Document['format'],
  link: Partial<ShareRecord>,
) {
  const fileName = files.length > 1 ? name : files[0].name;
  return recordingOnOpen(
    (onOpen) => shareFiles(files, onOpen),
    () => record({ ...link, fileName, format }),
  );
}

export async function shareDocument(document: Document, job: Job): Promise<void> {
  const { id, name, format } = document;
  const files =
    format === 'pdf' ? [await documentAsPdf(document, job)] : await documentAsImages(document, job);
  await shareAndRecord(name, files, format, { documentId: id });
}

export function shareCard(card: WalletCard, format: Document['format'], job: Job): Promise<void> {
  const { name, id, type } = card;
  const pageSize = useStoredSettings.getState().defaultPageSize;
  // A copy of an ID is expected on an upright sheet, as from a photocopier. A certificate is a page like any other.
  const staysUpright = type === 'id' || type === 'licence';
  const files =
    format === 'pdf'
      ? [pdfOfImages(name, cardSides(card), { pageSize, staysUpright }, job)]
      : imageFiles(name, cardSides(card), job);
  return shareAndRecord(name, files, format, { cardId: id });
}

const textEntry = (name: string): Entry => ({ fileName: `${name}.txt`, format: 'txt' });

export function shareNote(noteId: string, note: NoteText): Promise<void> {
  const name = noteTitle(note);
  return recordingOnOpen(
    (onOpen) => shareText(name, note.body, onOpen),
    () => record({ ...textEntry(name), noteId }),
  );
}

/** Text with no note behind it is kept as a file, so that its Shared entry can open it. */
export function shareLooseText(name: string, text: string): Promise<void> {
  const storeAndRecord = () =>
    withNewFiles(async (addFile) =>
      record({ ...textEntry(name), textPath: await addFile('txt', new TextEncoder().encode(text)) }),
    );
  return recordingOnOpen((onOpen) => shareText(name, text, onOpen), storeAndRecord);
}
