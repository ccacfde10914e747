import type { Job } from '@/lib/job';

/** The text in an upright JPEG, or '' when there is none. Each platform has its own recogniser. */
export function recogniseText(jpeg: Uint8Array, job: Job): Promise<string>;
