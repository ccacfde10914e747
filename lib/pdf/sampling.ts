import { checkpoint, type Job } from '@/lib/job';

export interface Candidate {
  bytes: number;
  pixels: number;
  scale: number;
  /** Its size after compression. Slow. */
  measure(): number;
}

const SAMPLES = 10;

export async function estimateTotal(candidates: Candidate[], job: Job): Promise<number> {
  const step = Math.ceil(candidates.length / SAMPLES);
  let before = 0;
  let after = 0;
  for (let index = 0; index < candidates.length; index += step) {
    before += candidates[index].bytes;
    after += candidates[index].measure();
    await checkpoint(job, index, candidates.length);
  }
  return (after / before) * candidates.reduce((total, { bytes }) => total + bytes, 0);
}
