import { ANGLES, type Edges } from '@/lib/imaging/detect/candidates/edges';
import type { Overview } from '@/lib/imaging/detect/candidates/overview';
import { REGION } from '@/lib/imaging/detect/candidates/regions';

const squash = (value: number, half: number) => value / (Math.abs(value) + half);

/** What is the same for every candidate. Scans and screenshots are even, and square to the frame. */
export function describePhoto(
  { columns, rows, paper, stillShare }: Overview,
  { count, firstOf }: Edges,
  totals: Float64Array,
  rimLength: number,
): Float32Array {
  const mean = (channel: number) => totals[channel] / (totals[REGION.area] || 1);
  const square = firstOf[1] + firstOf[ANGLES / 2 + 1] - firstOf[ANGLES / 2];
  return Float32Array.of(
    paper.luma / 255,
    squash(Math.hypot(paper.blue - 128, paper.red - 128), 12),
    squash(mean(REGION.lumaSquared) - mean(REGION.luma) ** 2, 0.01),
    squash(mean(REGION.writing), 0.08),
    mean(REGION.clutter),
    stillShare,
    square / (count + 20),
    Math.min(columns, rows) / Math.max(columns, rows),
    squash(rimLength, 2),
  );
}
