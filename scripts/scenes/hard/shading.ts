import { BlendMode, TileMode } from '@/lib/imaging/drawing/skiaEnums';
import type { Size } from '@/lib/imaging/geometry';

import { tinted } from '@/scripts/scenes/colors';
import type { Area } from '@/scripts/scenes/marks';
import type { Pen } from '@/scripts/scenes/pen';
import type { Random } from '@/scripts/scenes/random';

/** Multiplies an area by colours that blend from its left to its right. */
export function shadeAcross(pen: Pen, colors: string[], { x, y, width, height }: Area): void {
  const { skia } = pen;
  const stops = colors.map((color) => skia.Color(color));
  const [from, to] = [skia.Point(x, 0), skia.Point(x + width, 0)];
  const shader = skia.Shader.MakeLinearGradient(from, to, stops, null, TileMode.Clamp);
  pen.withPaint('black', (paint) => {
    paint.setShader(shader);
    paint.setBlendMode(BlendMode.Multiply);
    pen.canvas.drawRect(skia.XYWHRect(Math.min(x, x + width), y, Math.abs(width), height), paint);
  });
  shader.dispose();
}

/** Slivers of light and shade, within `reach` of the origin. */
export function crumple(pen: Pen, random: Random, reach: number, creases: number): void {
  const depth = random.between(0.04, 0.16);
  for (let crease = 0; crease < creases; crease++) {
    const length = random.between(10, 70);
    pen.canvas.save();
    pen.canvas.translate(random.between(-reach, reach), random.between(-reach, reach));
    pen.canvas.rotate(random.between(0, 360), 0, 0);
    const [tip, breadth] = [length * random.between(-0.7, 0.7), length * random.between(0.1, 0.6)];
    const shade = tinted(random, random.chance(0.7) ? 0 : 1, 0, random.between(0.15, 0.5) * depth);
    for (const part of [0.3, 0.6, 1]) {
      pen.shape(shade, [
        { x: -length, y: 0 },
        { x: length, y: 0 },
        { x: tip, y: part * breadth },
      ]);
    }
    pen.canvas.restore();
  }
}

/** The shadow of an arm that holds a phone over the paper. */
export function shadeByArm(pen: Pen, random: Random, { width, height }: Size): void {
  const [depth, softness] = [random.between(0.15, 0.7), random.pick([0.5, 1.5, 4])];
  const breadths = Array.from({ length: 9 }, () => width * random.between(0.12, 0.35));
  pen.canvas.save();
  pen.canvas.translate(random.between(0, width), random.between(0, height));
  pen.canvas.rotate(random.between(0, 360), 0, 0);
  for (let ring = 0; ring < 4; ring++) {
    const flank = breadths.map((breadth, at) => ({
      x: (at * at * height) / 30 - ring * softness,
      y: breadth + ring * softness,
    }));
    const otherFlank = flank.map(({ x, y }) => ({ x, y: -y / 2 })).reverse();
    pen.shape(`rgba(0,4,20,${(depth / 4).toFixed(3)})`, [...flank, ...otherFlank]);
  }
  pen.canvas.restore();
}

/** Two lamps of different colours, one on each side. */
export function mixLamps(pen: Pen, random: Random, { width, height }: Size): void {
  const [near, far] = [tinted(random, 0.8, 0.6), tinted(random, 0.85, 0.15)];
  const reach = 4 * height;
  pen.canvas.save();
  pen.canvas.translate(width / 2, height / 2);
  pen.canvas.rotate(random.between(0, 360), 0, 0);
  const area = { x: -reach, y: -reach, width: 2 * reach, height: 2 * reach };
  shadeAcross(pen, [near, near, near, near, far, far, far, far], area);
  pen.canvas.restore();
}

/** The shadow of something that stands off the desk: as dark and as wide as a letterhead. */
export function dropShadow(pen: Pen, random: Random, { width, height }: Size): void {
  const [across, down] = [random.between(-25, 25), random.between(-25, 25)];
  const [depth, softness] = [random.between(0.4, 1.6), random.between(0.2, 1.2)];
  const shade = tinted(random, 0.05, 0.06, depth / 8);
  pen.canvas.save();
  pen.canvas.rotate(random.pick([0, random.between(-4, 4)]), width / 2, height / 2);
  for (let spread = -4 * softness; spread < 3.5 * softness; spread += softness)
    pen.box(shade, across - spread, down - spread, width + 2 * spread, height + 2 * spread, 3);
  pen.canvas.restore();
}
