import { z } from 'zod';

import { newId } from '@/lib/device/runtime/ids';
import { checked, clipName } from '@/lib/features/names';
import { say } from '@/lib/i18n';
import { commit, query } from '@/lib/storage/library';
import type { Note } from '@/lib/storage/records';

const MAX_TITLE = 80;
const MAX_BODY = 100_000;

export const noteRule = z.object({
  title: z.string().max(MAX_TITLE, say('name.tooLong', { max: MAX_TITLE })),
  body: z.string().max(MAX_BODY, say('notes.tooLong')),
});

export type NoteText = z.infer<typeof noteRule>;

export const noteTitle = ({ title }: NoteText) => title.trim() || say('notes.untitled');

/** Makes the note if it does not exist yet. */
export async function saveNote(id: string, text: NoteText, source: Note['source'] = 'typed'): Promise<void> {
  const { title, body } = checked(noteRule, text);
  const changes = { title: title.trim(), body, updatedAt: Date.now() };
  await commit(async ({ notes }) => {
    if (await notes.get(id)) await notes.update(id, changes);
    else await notes.insert({ ...changes, id, source, createdAt: changes.updatedAt });
  });
}

export async function addNote(title: string, body: string, source: Note['source']): Promise<string> {
  const id = newId();
  await saveNote(id, { title: clipName(title, MAX_TITLE), body }, source);
  return id;
}

export const getNote = (id: string) => query(({ notes }) => notes.get(id));

export const listNotes = (limit: number) => query(({ notes }) => notes.list({}, limit));

export const deleteNote = (id: string) =>
  commit(async ({ notes, typedExports }) => {
    await notes.delete(id);
    await typedExports.delete(id);
  });
