import { checkpoint, type Job } from '@/lib/job';

export interface Candidate {
  bytes: number;
  pixels: number;
  /** How far its edges shrink. */
  scale: number;
  /** Its size after compression. Slow. */
  measure(): number;
}

const MAX_SAMPLES = 16;
/** Output size goes with about this power of the source's bytes per pixel. */
const DETAIL_POWER = 0.5;
/** Sampling stops once the average image is this close to a measured one. */
const SETTLED_GAP = 0.02;
/** Only the least known images compete to be measured next, which keeps the choice linear in their number. */
const CONTENDERS = 100;

function describe({ bytes, pixels, scale, measure }: Candidate) {
  return {
    measure,
    bytes,
    detail: Math.log(bytes / pixels),
    shrink: Math.log(scale),
    guess: pixels * scale ** 2 * (bytes / pixels) ** DETAIL_POWER,
    /** From the most similar image that was measured, and how unlike this one that is. */
    correction: 1,
    gap: 2,
  };
}

type Image = ReturnType<typeof describe>;

const gapBetween = (a: Image, b: Image) => Math.abs(a.detail - b.detail) + Math.abs(a.shrink - b.shrink);
const doubt = ({ guess, gap }: Image) => guess * gap;

/** The images' total size after compression, from measuring the few that best stand for the rest. */
export async function estimateTotal(candidates: Candidate[], job: Job): Promise<number> {
  const images = candidates.map(describe);
  const sum = (term: (image: Image) => number) => images.reduce((total, image) => total + term(image), 0);
  const gain = (next: Image) =>
    sum((image) => image.guess * Math.max(0, image.gap - gapBetween(image, next)));

  for (
    let sample = 0;
    sample < MAX_SAMPLES && sum(doubt) > SETTLED_GAP * sum(({ guess }) => guess);
    sample++
  ) {
    const contenders = [...images].sort((a, b) => doubt(b) - doubt(a)).slice(0, CONTENDERS);
    const gains = contenders.map(gain);
    const next = contenders[gains.indexOf(Math.max(...gains))];
    const correction = next.measure() / next.guess;
    for (const image of images) {
      const gap = gapBetween(image, next);
      if (gap < image.gap || sample === 0) Object.assign(image, { gap, correction });
    }
    await checkpoint(job, sample + 1, MAX_SAMPLES);
  }
  return sum(({ bytes, guess, correction }) => Math.min(bytes, guess * correction));
}
