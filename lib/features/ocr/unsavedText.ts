import { create } from 'zustand';

import { announceChange, commit, commitQuietly, query } from '@/lib/storage/library';
import type { UnsavedText } from '@/lib/storage/records';
import type { Repository } from '@/lib/storage/repository';

export interface OpenText extends UnsavedText {
  /** False for the text of a protected PDF, which must never reach the disk. */
  isStored: boolean;
}

/** The OCR result on screen. */
export const useOpenText = create<{ open: OpenText | null }>(() => ({ open: null }));

export const reopenText = (text: UnsavedText) => useOpenText.setState({ open: { ...text, isStored: true } });

export async function openNewText(text: UnsavedText, isStored: boolean): Promise<void> {
  if (isStored) await commitQuietly(({ unsavedTexts }) => unsavedTexts.insert(text));
  useOpenText.setState({ open: { ...text, isStored } });
}

/** Changes the open text at once, and resolves when the change is stored. */
export async function changeOpenText(
  changes: Partial<Pick<UnsavedText, 'text' | 'safeText'>>,
): Promise<void> {
  const { open } = useOpenText.getState();
  if (!open) return;
  useOpenText.setState({ open: { ...open, ...changes } });
  if (open.isStored) await commitQuietly(({ unsavedTexts }) => unsavedTexts.update(open.id, changes));
}

export const wouldBeLost = ({ text, safeText }: UnsavedText) => text !== safeText && text.trim() !== '';

export const listUnsavedTexts = () => query(({ unsavedTexts }) => unsavedTexts.list());

/** Deletes an OCR result, and what was typed on its Export form. */
export async function deleteText({ unsavedTexts, typedExports }: Repository, id: string): Promise<void> {
  await unsavedTexts.delete(id);
  await typedExports.delete(id);
}

export const discardText = (id: string) => commit((repository) => deleteText(repository, id));

/** As its screen closes. A text that exists nowhere else stays stored, and waits on Documents. */
export async function closeText(id: string): Promise<void> {
  const { open } = useOpenText.getState();
  if (open?.id !== id) return;
  useOpenText.setState({ open: null });
  if (open.isStored && wouldBeLost(open)) announceChange();
  else await discardText(id);
}
