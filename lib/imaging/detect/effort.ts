/** How wide a search is. */
export interface Effort {
  /** The maps' long edge, in pixels. */
  mapEdge: number;
  lines: number;
  bentLines: number;
  quads: number;
}

export const LIVE_EFFORT: Effort = { mapEdge: 144, lines: 11, bentLines: 2, quads: 120 };
export const FULL_EFFORT: Effort = { mapEdge: 192, lines: 24, bentLines: 6, quads: 600 };
