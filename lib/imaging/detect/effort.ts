/** How wide a search is. */
export interface Effort {
  /** The maps' long edge, in pixels. */
  mapEdge: number;
  lines: number;
  bentLines: number;
  quads: number;
}

// The live pass's time goes with its maps' area. Twice the full pass's candidates gained nothing on the labelled photos.
export const LIVE_EFFORT: Effort = { mapEdge: 128, lines: 12, bentLines: 4, quads: 160 };
export const FULL_EFFORT: Effort = { mapEdge: 192, lines: 24, bentLines: 6, quads: 600 };
