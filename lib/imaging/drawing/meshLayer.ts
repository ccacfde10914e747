import type { Point, Size } from '@/lib/imaging/geometry';

import { nearestLayer, type DrawScope, type Layer } from './layer';
import { BlendMode, VertexMode } from './skiaEnums';

/** Nodes spread evenly over a picture, row by row, each with the point of another picture that it shows. */
export interface Mesh {
  columns: number;
  rows: number;
  sources: Point[];
}

function trianglesOf({ columns, rows }: Mesh): number[] {
  const corners: number[] = [];
  for (let node = 0; node < columns * (rows - 1); node++) {
    const below = node + columns;
    if (node % columns < columns - 1) corners.push(node, node + 1, below, node + 1, below + 1, below);
  }
  return corners;
}

/** `source` through a mesh. Unlike other layers it is drawn at once, as a mesh is no shader. */
export function meshLayer(scope: DrawScope, source: Layer, mesh: Mesh, size: Size): Layer {
  const { graphics, disposeLater } = scope;
  const { columns, rows, sources } = mesh;
  const places = sources.map((_, node) => ({
    x: ((node % columns) / (columns - 1)) * size.width,
    y: (Math.floor(node / columns) / (rows - 1)) * size.height,
  }));
  const vertices = disposeLater(
    graphics.skia.MakeVertices(VertexMode.Triangles, places, sources, undefined, trianglesOf(mesh)),
  );
  const paint = disposeLater(graphics.skia.Paint());
  paint.setBlendMode(BlendMode.Src);
  paint.setShader(source.shader);
  const image = graphics.render(size, (canvas) => canvas.drawVertices(vertices, BlendMode.Src, paint));
  return nearestLayer(scope, disposeLater(image));
}
