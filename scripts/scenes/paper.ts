import type { Point, Size } from '@/lib/imaging/geometry';

import type { Pen } from './pen';

/** Millimetres. */
export const SHEET_MILLIMETRES = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
  card: { width: 85.6, height: 53.98 },
  receipt: { width: 80, height: 240 },
} satisfies Record<string, Size>;

export interface Paper {
  /** Millimetres. */
  size: Size;
  color: string;
  /** Of the corners, in millimetres. */
  radius?: number;
  /** How far the middle of each side bows outwards, in millimetres, clockwise from the top. */
  curl?: number[];
  /** How dark a shadow the paper's edge casts, from 0 to 1. */
  lift?: number;
  heading?: string;
  /** Set from the top down, one to a line. A line that starts with `# ` is bold. */
  lines?: string[];
  /** Of the lines, in points. */
  textSize?: number;
  /** The colour of a solid block at the top left. */
  logo?: string;
  /** The colour of a signature at the bottom left. */
  signature?: string;
  /** Anything else, drawn in millimetres from the paper's top left. */
  decorate?: (pen: Pen) => void;
}

export const USUAL_LIFT = 0.2;
const INK = '#1C1E24';
const MM_PER_POINT = 25.4 / 72;

function sign(pen: Pen, color: string, left: number, baseline: number, width: number): void {
  const points = Array.from({ length: 240 }, (_, step) => {
    const along = step / 240;
    const swing = width * (0.03 + 0.13 * Math.exp(-6 * along) + 0.08 * Math.exp(-150 * (along - 0.55) ** 2));
    const loop = along * 56 + Math.sin(along * 13);
    const rise = swing * (1 + Math.sin(loop)) * 0.7;
    return { x: left + width * (along + 0.04 * Math.cos(loop)) + 0.4 * rise, y: baseline - rise - along * 3 };
  });
  pen.stroke(color, width / 80, points);
}

function print(pen: Pen, paper: Paper): void {
  const { size, heading, lines = [], textSize = 11, logo, signature } = paper;
  const margin = size.width * 0.105;
  if (logo) pen.box(logo, margin, margin, margin * 1.2, margin * 1.2, margin * 0.12);
  if (heading) pen.text(INK, heading, margin * (logo ? 2.6 : 1), margin * 1.8, margin * 0.55, 'bold');
  const top = margin * (logo || heading ? 3.1 : 1.2);
  const height = textSize * MM_PER_POINT;
  lines.forEach((line, row) => {
    const weight = line.startsWith('# ') ? 'bold' : 'regular';
    pen.text(INK, line.replace(/^# /, ''), margin, top + row * height * 1.55, height, weight);
  });
  if (signature) sign(pen, signature, margin * 1.1, size.height - margin * 1.5, size.width * 0.28);
  paper.decorate?.(pen);
}

export function outlineOf({ size: { width, height }, radius = 0, curl = [0, 0, 0, 0] }: Paper): Point[] {
  return curl.flatMap((bow, side) => {
    const [length, breadth] = side % 2 ? [height, width] : [width, height];
    const [cos, sin] = [Math.cos((side * Math.PI) / 2), Math.sin((side * Math.PI) / 2)];
    const straight = Array.from({ length: 16 }, (_, step) => [
      (length - 2 * radius) * (step / 16 - 0.5),
      -breadth / 2 - bow * Math.sin((step * Math.PI) / 16),
    ]);
    const corner = Array.from({ length: 6 }, (_, step) => [
      length / 2 - radius * (1 - Math.sin((step * Math.PI) / 12)),
      -breadth / 2 + radius * (1 - Math.cos((step * Math.PI) / 12)),
    ]);
    return [...straight, ...corner].map(([x, y]) => ({
      x: width / 2 + x * cos - y * sin,
      y: height / 2 + x * sin + y * cos,
    }));
  });
}

/** Draws the paper and its print, in millimetres from its top left. */
export function drawSheet(pen: Pen, paper: Paper): void {
  const outline = outlineOf(paper);
  pen.shape(paper.color, outline);
  pen.within(outline, () => print(pen, paper));
}

/** The same, lying flat on its shadow. */
export function layPaper(pen: Pen, paper: Paper): void {
  const { width, height } = paper.size;
  const outline = outlineOf(paper);
  for (let ring = 1; ring <= 6; ring++) {
    const spread = (ring * width) / 700;
    const shadow = outline.map(({ x, y }) => ({
      x: x + spread * ((1.2 * x) / width - 1 / 3),
      y: y + (spread * y) / height,
    }));
    pen.shape(`rgba(0,0,0,${((paper.lift ?? USUAL_LIFT) / 6).toFixed(3)})`, shadow);
  }
  drawSheet(pen, paper);
}
