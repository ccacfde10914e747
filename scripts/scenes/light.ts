import type { SkShader } from '@shopify/react-native-skia';

import { BlendMode, FilterMode, MipmapMode, TileMode } from '@/lib/imaging/drawing/skiaEnums';
import type { Point, Size } from '@/lib/imaging/geometry';

import type { Pen } from './pen';
import type { Random } from './random';

/** A shadow with a straight edge, over one side of the photo. */
export interface Shadow {
  /** The share of light that it takes away. */
  depth: number;
  /** The width of its edge, as a fraction of the photo's diagonal. */
  softness: number;
  /** Where it lies, in degrees clockwise from the right of the photo. */
  direction: number;
  /** How far its edge is from the centre, as a fraction of the photo's diagonal. */
  offset: number;
}

const CLAMP = 0;
const NOISE_TILE = 251;

function cover(pen: Pen, shader: SkShader): void {
  pen.withPaint('black', (paint) => {
    paint.setShader(shader);
    pen.canvas.drawPaint(paint);
  });
  shader.dispose();
}

export function castShadow(pen: Pen, photo: Size, { depth, softness, direction, offset }: Shadow): void {
  const diagonal = Math.hypot(photo.width, photo.height);
  const angle = (direction * Math.PI) / 180;
  const at = (along: number) =>
    pen.skia.Point(
      photo.width / 2 + Math.cos(angle) * along * diagonal,
      photo.height / 2 + Math.sin(angle) * along * diagonal,
    );
  const colors = [0, 0.1, 0.35, 0.65, 0.9, 1].map((share) => Float32Array.of(0, 0, 0.03, depth * share));
  const [from, to] = [at(offset - softness / 2), at(offset + softness / 2)];
  cover(pen, pen.skia.Shader.MakeLinearGradient(from, to, colors, null, CLAMP));
}

/** Everything takes the colour of the light. */
export function tintByLamp(pen: Pen, color: string): void {
  pen.withPaint(color, (paint) => {
    paint.setBlendMode(BlendMode.Multiply);
    pen.canvas.drawPaint(paint);
  });
}

/** A lamp's reflection, which lifts the ink at its centre by the share `strength` of the way to white. */
export function addGlare(pen: Pen, { x, y }: Point, radius: number, strength: number): void {
  const colors = [1, 0.85, 0.5, 0.15, 0].map((share) => Float32Array.of(1, 1, 1, strength * share));
  cover(pen, pen.skia.Shader.MakeRadialGradient(pen.skia.Point(x, y), radius, colors, null, CLAMP));
}

/** The shading below a fold at the height `y`, which fades out over `reach`. */
export function shadeFold(pen: Pen, y: number, reach: number, depth: number): void {
  const colors = [0, depth, 0].map((alpha) => Float32Array.of(0, 0, 0, alpha));
  const [from, to] = [pen.skia.Point(0, y), pen.skia.Point(0, y + reach)];
  cover(pen, pen.skia.Shader.MakeLinearGradient(from, to, colors, [0, 0.01, 1], CLAMP));
}

/** Sensor grain of up to `level` grey levels. */
export function addNoise(pen: Pen, level: number, random: Random): void {
  const pixels = new Uint8Array(NOISE_TILE * NOISE_TILE * 4);
  for (let at = 0; at < pixels.length; at += 4) {
    const alpha = Math.round(random.between(0, level));
    pixels.fill(random.chance(0.5) ? alpha : 0, at, at + 3)[at + 3] = alpha;
  }
  const premultipliedRgba = { width: NOISE_TILE, height: NOISE_TILE, colorType: 4, alphaType: 2 };
  const data = pen.skia.Data.fromBytes(pixels);
  const tile = pen.skia.Image.MakeImage(premultipliedRgba, data, NOISE_TILE * 4);
  if (!tile) throw new Error('Skia could not make the noise tile');
  cover(pen, tile.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Nearest, MipmapMode.None));
  tile.dispose();
}
