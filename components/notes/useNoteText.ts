import pLimit from 'p-limit';
import { useRef, useState } from 'react';

import { reportError } from '@/lib/features/feedback/notices';
import { noteRule, saveNote, type NoteText } from '@/lib/features/notes/notes';

const inTurn = pLimit(1);

/** A note's text, written to the library with every change. A burst of typing shares one write. */
export function useNoteText(id: string, stored: NoteText) {
  const [text, setText] = useState(stored);
  const [refusal, setRefusal] = useState<Partial<NoteText>>({});
  const [hasFailed, setHasFailed] = useState(false);
  const versions = useRef({ typed: stored, saved: stored });

  /** Resolves once everything typed so far is stored. */
  const flush = () =>
    inTurn(async () => {
      const { typed, saved } = versions.current;
      try {
        if (typed !== saved) await saveNote(id, typed);
        versions.current.saved = typed;
      } finally {
        setHasFailed(versions.current.saved !== typed);
      }
    });

  /** Text past a limit is refused whole, with a message, rather than cut short. */
  function change(field: keyof NoteText, value: string) {
    const problem = noteRule.shape[field].safeParse(value).error?.issues[0].message;
    setRefusal({ [field]: problem });
    if (problem) return;
    versions.current.typed = { ...versions.current.typed, [field]: value };
    setText(versions.current.typed);
    flush().catch(reportError);
  }

  return { text, refusal, hasFailed, change, flush };
}
