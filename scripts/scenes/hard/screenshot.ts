import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { scaleToEdge } from '@/lib/imaging/geometry';

import { anyColor, tinted } from '@/scripts/scenes/colors';
import { picture, prose, table, typeset, type Area } from '@/scripts/scenes/marks';
import { createPen, type Pen } from '@/scripts/scenes/pen';
import type { Random } from '@/scripts/scenes/random';

/** In points: phones, a tablet and a laptop. */
const SCREENS = [
  { width: 390, height: 844 },
  { width: 360, height: 800 },
  { width: 375, height: 667 },
  { width: 600, height: 800 },
  { width: 1000, height: 620 },
];
const LABELS = ['Booking confirmed', 'Order 5512-C', 'Your ticket', 'Total 17.50', 'Share', 'Back to inbox'];

interface Theme {
  ground: string;
  card: string;
  text: string;
  accent: string;
}

function randomTheme(random: Random): Theme {
  const isDark = random.chance(0.25);
  const grey = (light: number, dark: number) => tinted(random, isDark ? dark : light, 0.015);
  return {
    ground: grey(random.between(0.88, 1), random.between(0, 0.1)),
    card: grey(random.between(0.94, 1.05), random.between(0.12, 0.22)),
    text: grey(random.between(0.05, 0.3), 0.9),
    accent: tinted(random, 0.4, 0.4),
  };
}

function drawCard(pen: Pen, random: Random, theme: Theme, { x, y, width, height }: Area): void {
  const [radius, gap] = [random.pick([0, 8, 16]), random.between(10, 40)];
  if (random.chance(0.4)) pen.box('rgba(128,128,128,0.4)', x - 1, y - 1, width + 2, height + 2, radius);
  pen.box(theme.card, x, y, width, height, radius);
  const showsPage = random.chance(0.3);
  if (showsPage) pen.box(tinted(random, 0.93, 0.03), x + 10, y + 10, width - 20, height - 20);
  const inside = { x: x + gap, y: y + gap, width: width - 2 * gap, height: height - 2 * gap };
  const marks = random.pick([[prose], [prose], [prose, table, picture]]);
  typeset(pen, random, inside, marks, showsPage ? '#222' : theme.text, random.between(8, 26));
}

/** An app's screen, whose cards look like pages on a desk. The caller disposes it. */
export function drawScreenshot(graphics: Graphics, random: Random, longEdge: number): SkImage {
  const { width, height } = random.pick(SCREENS);
  const size = scaleToEdge({ width, height }, longEdge);
  const theme = randomTheme(random);
  return graphics.render(size, (canvas) => {
    const pen = createPen(graphics.skia, canvas);
    const [bar, margin] = [random.between(50, 110), width * random.between(0.03, 0.12)];
    const label = (color: string, x: number, y: number) =>
      pen.text(color, random.pick(LABELS), x, y, random.between(15, 26));
    canvas.drawColor(pen.skia.Color(theme.ground));
    canvas.scale(size.width / width, size.height / height);
    const hasBar = random.chance(0.7);
    if (hasBar) pen.box(theme.accent, 0, 0, width, bar);
    if (random.chance(0.6)) pen.text(hasBar ? 'white' : theme.text, '9:30', 20, 18, 13, 'bold');
    label(hasBar ? 'white' : theme.text, margin, bar - 14);
    for (let y = bar + random.between(10, 80); y < height - 130; y += random.between(12, 70)) {
      const tall = Math.min(height - 80 - y, height * random.between(0.12, 0.8));
      drawCard(pen, random, theme, { x: margin, y, width: width - 2 * margin, height: tall });
      y += tall;
      if (random.chance(0.6)) label(theme.text, margin, (y += random.between(30, 75)));
      if (tall > height / 3 && random.chance(0.5)) break;
    }
    if (random.chance(0.5)) return;
    const inset = random.pick([0, margin]);
    pen.box(anyColor(random), inset, height - 56 - inset / 2, width - 2 * inset, 56, inset / 2);
    label('white', width / 3, height - 22 - inset / 2);
  });
}
