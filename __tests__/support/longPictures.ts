import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { createPen } from '@/scripts/scenes/pen';
import { seededRandom } from '@/scripts/scenes/random';

const VOCABULARY =
  `bread milk apples total paid card change order number table seven coffee water thanks until monday
  station ticket return platform garden kitchen window morning 2027 450 318`.split(/\s+/);

export function linesOfWords(count: number, wordsToALine: number): string[] {
  const random = seededRandom(count);
  return Array.from({ length: count }, () =>
    Array.from({ length: wordsToALine }, () => random.pick(VOCABULARY)).join(' '),
  );
}

export const THEMES = {
  light: { screen: '#FFFFFF', card: '#E8EEF6', ink: '#1C1E24' },
  dark: { screen: '#101114', card: '#262A33', ink: '#E4E6EB' },
};

/** A scrolling screenshot with no blank row: the lines run on through cards, beside a scroll bar. */
export function drawScreenshot(
  graphics: Graphics,
  lines: string[],
  width: number,
  theme = THEMES.light,
): SkImage {
  const size = width / 28;
  const pitch = 1.3 * size;
  const height = Math.round((lines.length + 1) * pitch);
  return graphics.render({ width, height }, (canvas) => {
    const pen = createPen(graphics.skia, canvas);
    pen.box(theme.screen, 0, 0, width, height);
    pen.box('#909090', width - size / 4, 0, size / 8, height);
    for (let row = 6; row < lines.length; row += 23)
      pen.box(theme.card, size / 2, (row + 0.28) * pitch, width - size, 12 * pitch, size / 3);
    lines.forEach((line, row) => pen.text(theme.ink, line, size, (row + 1) * pitch, size));
  });
}
