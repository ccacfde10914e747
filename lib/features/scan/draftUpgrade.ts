import { z } from 'zod';

const pageBeforeFormat4 = z.looseObject({
  stage: z.enum(['fresh', 'edited', 'confirmed']),
  crop: z.looseObject({ rotation: z.number() }),
});

/** A stored page in today's form. A crop that the user may have seen counts as theirs, so nothing changes it. */
export function upgradePage(stored: unknown): unknown {
  const { data: page } = pageBeforeFormat4.safeParse(stored);
  if (!page) return stored;
  const wasSeen = page.stage !== 'fresh' || page.detection !== undefined;
  const setByUser = { corners: wasSeen, rotation: wasSeen || page.crop.rotation !== 0 };
  return {
    ...page,
    setByUser,
    flattensCurves: true,
    pending: wasSeen ? [] : ['corners', 'bend', ...(setByUser.rotation ? [] : ['turn'])],
    isConfirmed: page.stage === 'confirmed',
  };
}
