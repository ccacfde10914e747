import { withoutPassword } from '@/lib/features/documents/exportChoices';
import type { FormKeeper } from '@/lib/features/formKeeper';
import type { TypedFields } from '@/lib/storage/records';

import { changeDraft, useDraftStore } from './draftStore';

/** With the password, which so outlasts a trip back to fix a page. Gone as soon as the draft closes. */
let inMemory: TypedFields | undefined;

useDraftStore.subscribe(({ draft }, previous) => {
  if (draft?.id !== previous.draft?.id) inMemory = undefined;
});

/** Keeps the form that saves the open draft, in that draft. */
export const draftForm: FormKeeper = {
  recall: () => inMemory ?? useDraftStore.getState().draft?.typed ?? {},
  async store(fields) {
    const stored = changeDraft(() => ({ typed: withoutPassword(fields) }));
    inMemory = fields;
    await stored;
  },
};
