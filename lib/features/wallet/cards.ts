import { z } from 'zod';

import { NAME_LIMITS, nameRule, uniqueName } from '@/lib/features/names';
import { currentDraft, retireDraft } from '@/lib/features/scan/draftStore';
import { finishPages } from '@/lib/features/scan/finishing';
import { stopIfCancelled, type Job } from '@/lib/job';
import { commit, query } from '@/lib/storage/library';
import { withNewFiles } from '@/lib/storage/newFiles';
import { WALLET_CARD_KINDS, type WalletCard } from '@/lib/storage/records';

export const cardRule = z.object({ name: nameRule(NAME_LIMITS.card), type: z.enum(WALLET_CARD_KINDS) });

export type CardChoices = z.infer<typeof cardRule>;

/** Turns the open draft into a card: its first page is the front, and a second is the back. */
export async function saveCard({ name, type }: CardChoices, job: Job): Promise<void> {
  const draft = currentDraft();
  await withNewFiles(async (addFile) => {
    const paths: string[] = [];
    for await (const { jpeg } of finishPages(draft, 'high', job)) paths.push(await addFile('jpg', jpeg));
    const [frontPath, backPath = null] = paths;
    stopIfCancelled(job);
    await commit(async ({ cards }) => {
      const taken = (await cards.list()).map((card) => card.name);
      const free = uniqueName(name, taken, NAME_LIMITS.card);
      await cards.insert({ id: draft.id, name: free, type, frontPath, backPath, createdAt: Date.now() });
    });
  });
  await retireDraft(draft);
}

export const listCards = () => query(({ cards }) => cards.list());

export const getCard = (id: string) => query(({ cards }) => cards.get(id));

export const cardSides = ({ frontPath, backPath }: WalletCard) =>
  backPath ? [frontPath, backPath] : [frontPath];

export const deleteCard = (id: string) =>
  commit(async ({ cards }, releaseFiles) => {
    await releaseFiles(id);
    await cards.delete(id);
  });
