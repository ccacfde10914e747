import type { DrawScope, Layer } from '@/lib/imaging/drawing/layer';
import type { Survey } from '@/lib/imaging/survey/survey';

import { evenPaper } from './evenPaper';

// Dense print lowers the threshold, which keeps its letters open.
const THRESHOLD = 'mix(ink, 1, 0.4) * max(mean, 0.75)';

/** Black on white, by a soft threshold that follows the local mean. Pictures keep their greys. */
export const light = (scope: DrawScope, page: Layer, survey: Survey): Layer =>
  evenPaper(scope, page, { ...survey, greying: 1 }, THRESHOLD);
