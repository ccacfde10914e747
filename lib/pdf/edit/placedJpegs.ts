import { PdfArray, PdfDict, PdfStream, type PDF, type PDFPage, type PdfRef } from '@libpdf/core';

import type { Size } from '@/lib/imaging/geometry';

import { compose, findDrawn, IDENTITY, type Transform } from './contentStream';
import { asPlainJpeg, type PlainJpeg } from './plainJpeg';

export interface PlacedJpeg {
  jpeg: PlainJpeg;
  /** The lengths of the image's own two edges on the page, in points. */
  size: Size;
  /** How the page shows it, clockwise. */
  quarterTurns: number;
}

interface Drawn {
  jpeg: PlainJpeg;
  transform: Transform;
}

/** Forms that draw forms multiply: this bounds the work on a file of a few bytes that draws millions. */
const MAX_DRAWN = 1000;
const MAX_TREE_DEPTH = 64;

/** Returns what lists the plain JPEGs that a page draws, inside forms too. Each form is read once. */
export function createJpegFinder(document: PDF): (page: PDFPage) => PlacedJpeg[] {
  const resolve = (ref: PdfRef) => document.getObject(ref);
  const known = new Map<PdfStream, Drawn[]>();

  function inherited(node: PdfDict | undefined, key: string) {
    for (let depth = 0; node && depth < MAX_TREE_DEPTH; depth++, node = node.getDict('Parent', resolve)) {
      if (node.has(key)) return node.get(key, resolve);
    }
  }

  function drawnByObject(object: unknown, outerResources: PdfDict): Drawn[] {
    if (!(object instanceof PdfStream)) return [];
    const remembered = known.get(object);
    if (remembered) return remembered;
    // A form that draws itself finds this.
    known.set(object, []);
    const jpeg = asPlainJpeg(document, object);
    let drawn = jpeg ? [{ jpeg, transform: IDENTITY }] : [];
    if (object.getName('Subtype', resolve)?.value === 'Form') {
      const matrix = object
        .getArray('Matrix', resolve)
        ?.toArray()
        .map((item) => (item.type === 'number' ? item.value : NaN));
      const resources = object.getDict('Resources', resolve) ?? outerResources;
      drawn = drawnByContent([object], resources, compose(matrix ?? IDENTITY, IDENTITY));
    }
    known.set(object, drawn);
    return drawn;
  }

  function drawnByContent(streams: unknown[], resources: PdfDict, outer: Transform): Drawn[] {
    const objects = resources.getDict('XObject', resolve);
    if (!objects?.size) return [];
    const content = streams
      .filter((stream) => stream instanceof PdfStream)
      .map((stream) => stream.getDecodedData());
    const drawn: Drawn[] = [];
    for (const { name, transform } of findDrawn(content)) {
      for (const inner of drawnByObject(objects.get(name, resolve), resources)) {
        if (drawn.length === MAX_DRAWN) return drawn;
        drawn.push({ jpeg: inner.jpeg, transform: compose(inner.transform, compose(transform, outer)) });
      }
    }
    return drawn;
  }

  function placedOn({ dict }: PDFPage): PlacedJpeg[] {
    const resources = inherited(dict, 'Resources');
    if (!(resources instanceof PdfDict)) return [];
    const contents = dict.get('Contents', resolve);
    const streams =
      contents instanceof PdfArray
        ? contents.toArray().map((_, index) => contents.at(index, resolve))
        : [contents];
    const unit = dict.getNumber('UserUnit', resolve)?.value ?? 1;
    const rotation = inherited(dict, 'Rotate');
    const pageTurns = rotation?.type === 'number' ? rotation.value / 90 : 0;
    return drawnByContent(streams, resources, [unit, 0, 0, unit])
      .map(({ jpeg, transform: [a, b, c, d] }) => ({
        jpeg,
        size: { width: Math.hypot(a, b), height: Math.hypot(c, d) },
        quarterTurns: Math.round(pageTurns - Math.atan2(b, a) / (Math.PI / 2)) & 3,
      }))
      .filter(({ size }) => size.width > 0 && size.height > 0);
  }

  return (page) => {
    try {
      return placedOn(page);
    } catch {
      // Content that cannot be decoded is left as it is, like any other that holds no plain JPEG.
      return [];
    }
  };
}
