import type { PDFRef } from 'pdf-lib';

import type { Size } from '@/lib/imaging/geometry';

import type { Box } from './pageLayout';

const round = (points: number) => Math.round(points * 100) / 100;

/** What is drawn on one page. Positions are in points from its top left. */
export class Sheet {
  /** Content-stream operators, one byte to a character. */
  readonly operators: string[] = [];
  readonly images: Record<string, PDFRef> = {};

  constructor(readonly size: Size) {}

  drawImage(image: PDFRef, { x, y, width, height }: Box): void {
    const name = `I${image.objectNumber}`;
    const matrix = [width, 0, 0, height, x, this.size.height - y - height];
    this.images[name] = image;
    this.operators.push(`q ${matrix.map(round).join(' ')} cm/${name} Do Q`);
  }

  /** `glyphs` are the operators from `Face.show`. */
  drawText(glyphs: string, size: number, x: number, baseline: number): void {
    // Rounded down, or a line shrunk to fit would cross the margin.
    const scale = Math.floor(size * 100) / 100;
    this.operators.push(
      `BT ${scale} 0 0 ${scale} ${round(x)} ${round(this.size.height - baseline)} Tm${glyphs} ET`,
    );
  }

  drawRule(x: number, y: number, width: number): void {
    this.operators.push(`q .7 g ${round(x)} ${round(this.size.height - y)} ${round(width)} .5 re f Q`);
  }
}
