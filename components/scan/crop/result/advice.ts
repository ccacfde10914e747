import type { CropStep, DraftPage } from '@/lib/features/scan/draft';
import { isPiece } from '@/lib/features/scan/pageIds';
import { say } from '@/lib/i18n';
import { FULL_FRAME, isSameQuad } from '@/lib/imaging/geometry';

function aboutCorners({ id, crop, detection, isConfirmed, setByUser }: DraftPage, toCome: CropStep[]) {
  if (toCome.includes('corners')) return 'crop.looking';
  if (isConfirmed || (detection === undefined && setByUser.corners)) return 'crop.sure';
  if (!detection) return 'crop.notFound';
  if (!detection.sure) return 'crop.unsure';
  const isKeptWhole = [detection, crop].every(({ corners }) => isSameQuad(corners, FULL_FRAME));
  if (!isKeptWhole) return 'crop.sure';
  return isPiece(id) ? 'crop.piece' : 'crop.keptWhole';
}

/** The line under the photo. It is calm when it asks nothing of the user. */
export function adviceFor(page: DraftPage, toCome: CropStep[]) {
  const line = aboutCorners(page, toCome);
  const wasTurned = page.crop.rotation !== 0 && !page.setByUser.rotation && !page.pending.includes('turn');
  return {
    text: wasTurned ? say('crop.turned', { advice: say(line) }) : say(line),
    isCalm: line === 'crop.sure' || line === 'crop.keptWhole',
  };
}

/** The line under the switch. */
export function aboutCurves({ crop, flattensCurves }: DraftPage, toCome: CropStep[]): string {
  if (!flattensCurves) return say('crop.curves.off');
  if (toCome.includes('bend')) return say('crop.curves.tracing');
  return say(crop.bend ? 'crop.curves.found' : 'crop.curves.none');
}
