import { checkpoint, type Job } from '@/lib/job';

export interface Candidate {
  bytes: number;
  pixels: number;
  /** How far its edges shrink. */
  scale: number;
  /** Its size after compression. Slow. */
  measure(): number;
}

const MAX_SAMPLES = Number(process.env.N ?? 10);
/** Output size goes with about this power of the source's bytes per pixel. */
const DETAIL_POWER = Number(process.env.P ?? 0.7);
const SETTLED = Number(process.env.S ?? 0.03);

export async function estimateTotal(candidates: Candidate[], job: Job): Promise<number> {
  const images = candidates.map(({ bytes, pixels, scale, measure }) => ({
    measure,
    bytes,
    detail: Math.log(bytes / pixels),
    shrink: Math.log(scale),
    guess: pixels * scale ** 2 * (bytes / pixels) ** DETAIL_POWER,
    correction: 1,
    gap: 2,
    isMeasured: false,
  }));
  type Image = (typeof images)[number];
  const gapBetween = (a: Image, b: Image) => Math.abs(a.detail - b.detail) + Math.abs(a.shrink - b.shrink) * Number(process.env.W ?? 1);
  const sizeOf = (image: Image) => Math.min(image.bytes, image.guess * image.correction);
  const sum = (term: (image: Image) => number) => images.reduce((total, image) => total + term(image), 0);
  const weight = (image: Image) => process.env.G ? image.guess : sizeOf(image);
  const gain = (next: Image) => sum((image) => weight(image) * Math.max(0, image.gap - gapBetween(image, next)));

  for (let sample = 0; sample < MAX_SAMPLES; sample++) {
    if (sum((image) => weight(image) * image.gap) <= SETTLED * sum(weight)) break;
    const gains = images.map(gain);
    const next = images[gains.indexOf(Math.max(...gains))];
    const correction = next.measure() / next.guess;
    for (const image of images) {
      const gap = gapBetween(image, next);
      if (gap < image.gap || sample === 0) Object.assign(image, { gap, correction });
    }
    await checkpoint(job, sample + 1, MAX_SAMPLES);
  }
  return sum(sizeOf);
}
