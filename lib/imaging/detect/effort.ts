/** How wide a search is. */
export interface Effort {
  /** The maps' long edge, in pixels. */
  mapEdge: number;
  lines: number;
  bentLines: number;
  quads: number;
}

// The live pass's time goes with its maps' area. With fewer lines and quads, the full pass misses faint outer edges.
export const LIVE_EFFORT: Effort = { mapEdge: 128, lines: 12, bentLines: 4, quads: 160 };
export const FULL_EFFORT: Effort = { mapEdge: 192, lines: 28, bentLines: 6, quads: 700 };
