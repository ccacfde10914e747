import type { Area } from '@/scripts/scenes/marks';

import { wordOf } from './words';
import { print, setText, type Sheet } from './writing';

const INTERSECT = 1;

type Fill = (sheet: Sheet) => void;

function fillWithin(sheet: Sheet, area: Area, degrees: number, fill: Fill): void {
  const { canvas } = sheet.pen;
  const [width, height] = degrees % 180 ? [area.height, area.width] : [area.width, area.height];
  canvas.save();
  canvas.clipRect(area, INTERSECT, false);
  canvas.translate(area.x + area.width / 2, area.y + area.height / 2);
  canvas.rotate(degrees, 0, 0);
  canvas.translate(-width / 2, -height / 2);
  fill({ ...sheet, width, height });
  canvas.restore();
}

/** The upright `fill` beside sideways print, which takes between two shares of the sheet. */
export const besideSidewaysPrint =
  (fill: Fill, least: number, most: number): Fill =>
  (sheet) => {
    const { random, width, height } = sheet;
    const split = width * (1 - random.between(least, most));
    fillWithin(sheet, { x: 0, y: 0, width: split - 20, height }, 0, fill);
    fillWithin(sheet, { x: split, y: 0, width: width - split, height }, random.pick([90, 270]), (part) =>
      print(part, 'en'),
    );
  };

/** If the network misreads this word, it misreads the whole sheet. */
export function repeatOneWord(sheet: Sheet): void {
  const { random, width, height } = sheet;
  const type = { family: sheet.typefaces.pick(random, 'en', 'print'), size: 26 };
  const word = wordOf(random, { language: 'en', figures: 0.4, capitals: 0.3, initials: 0.2 });
  for (let y = 20; y < height; y += 2 * type.size)
    for (let x = 20; x < width; x += 2 * type.size) x += setText(sheet, word, x, y, type);
}
