import type { Size } from '@/lib/imaging/geometry';

import type { Pen } from './pen';

/** Millimetres. */
export const PAPER_SIZES = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
  card: { width: 85.6, height: 53.98 },
  receipt: { width: 80, height: 240 },
} satisfies Record<string, Size>;

export interface Paper {
  /** Millimetres. */
  size: Size;
  color: string;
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

/** Prints on the paper, in millimetres from its top left. */
export function printPaper(pen: Pen, paper: Paper): void {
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
