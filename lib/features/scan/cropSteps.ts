import type { SkImage } from '@shopify/react-native-skia';
import pLimit from 'p-limit';

import { graphics } from '@/lib/device/graphics/graphics';
import { TransientError } from '@/lib/errors';
import { bendBetween, followPaper } from '@/lib/imaging/bend/followPaper';
import { detectPage } from '@/lib/imaging/detect/detector';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { uprightRotation } from '@/lib/imaging/upright/upright';
import { nextTurn } from '@/lib/job';

import type { CropStep, DraftPage } from './draft';
import { originalPath } from './draftFolder';
import { changePageInMemory, currentDraft, draftPage } from './draftStore';
import { isPiece } from './pageIds';
import { withPhoto } from './photoSlot';

/** A photo that defeats a step goes without it. A fault of the device may pass, so it leaves the step pending. */
function orElse<Result>(plain: Result, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    if (error instanceof TransientError) throw error;
    return plain;
  }
}

const STEPS: Record<CropStep, (photo: SkImage, page: DraftPage) => Partial<DraftPage>> = {
  corners(photo, { crop }) {
    const detection = orElse(null, () => detectPage(graphics, photo));
    return { detection, crop: { ...crop, corners: detection?.corners ?? FULL_FRAME } };
  },
  bend: (photo, { crop, setByUser }) => ({
    crop: orElse(crop, () =>
      setByUser.corners
        ? { ...crop, bend: bendBetween(graphics, photo, crop) }
        : followPaper(graphics, photo, crop),
    ),
  }),
  turn(photo, { id, crop }) {
    // The pieces of a long picture must all stand the same way.
    const rotation = isPiece(id) ? 0 : orElse(0, () => uprightRotation(graphics, photo, crop));
    return { crop: { ...crop, rotation } };
  },
};

/** Crop and Confirm may ask at the same time, and no step should be worked out twice. */
const oneByOne = pLimit(1);

/** Works out the next part of a page's crop. If the crop was edited meanwhile, the answer is dropped. */
export function takeCropStep(pageId: string): Promise<void> {
  return oneByOne(async () => {
    const page = draftPage(pageId);
    if (page.pending.length === 0) return;
    const [step, ...pending] = page.pending;
    const answer = await withPhoto(originalPath(currentDraft(), pageId), (photo) => STEPS[step](photo, page));
    if (draftPage(pageId).crop !== page.crop) return;
    changePageInMemory(pageId, { ...answer, pending });
  });
}

/** The page once nothing of its crop is pending. */
export async function completeCrop(pageId: string): Promise<DraftPage> {
  while (draftPage(pageId).pending.length > 0) {
    await takeCropStep(pageId);
    await nextTurn();
  }
  return draftPage(pageId);
}
