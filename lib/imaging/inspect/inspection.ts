import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { drawToImage, halvedLayer, inDrawScope } from '@/lib/imaging/drawing/layer';
import { warpedPage } from '@/lib/imaging/flatten/warp';
import type { Quad } from '@/lib/imaging/geometry';

import { coveredShare, findCover } from './cover';
import { MARGIN, PAGE_EDGE, square, VIEW_EDGE } from './pageView';
import { readMarks, type Print } from './print';
import { measureSharpness } from './sharpness';

/** What a camera frame shows of the page in it. */
export interface Inspection {
  sharpness: number;
  /** The share of the page, within its margins, that a hand or the like lies over. */
  covered: number;
  print: Print;
}

export function inspectPage(graphics: Graphics, frame: SkImage, corners: Quad): Inspection {
  return inDrawScope(graphics, (scope) => {
    const crop = { corners, rotation: 0, focalLength: null } as const;
    const large = warpedPage(scope, frame, crop, square(2 * VIEW_EDGE), 'bilinear', MARGIN / PAGE_EDGE);
    const view = drawToImage(scope, halvedLayer(scope, drawToImage(scope, large)));
    const cover = findCover(scope, view);
    return {
      sharpness: measureSharpness(scope, frame, corners),
      covered: coveredShare(cover),
      print: { marks: readMarks(scope, view), cover },
    };
  });
}
