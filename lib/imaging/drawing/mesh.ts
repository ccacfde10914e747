import type { SkImage } from '@shopify/react-native-skia';

import type { Point, Size } from '@/lib/imaging/geometry';

import type { DrawScope, Layer } from './layer';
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

/** `source` through a mesh, in an image that lasts as long as the scope. A mesh is no shader, so it cannot be a layer. */
export function drawMesh(scope: DrawScope, source: Layer, mesh: Mesh, size: Size): SkImage {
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
  return disposeLater(graphics.render(size, (canvas) => canvas.drawVertices(vertices, BlendMode.Src, paint)));
}
