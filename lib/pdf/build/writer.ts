import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { PDFDocument, PDFName, PDFStream, type PDFDict, type PDFRef } from 'pdf-lib';

import { say } from '@/lib/i18n';

import type { Jpeg } from './jpegHeader';
import type { Sheet } from './sheet';

/** pdf-lib's own streams copy themselves a byte at a time, which takes seconds without a JIT. */
class BulkStream extends PDFStream {
  constructor(
    dict: PDFDict,
    private readonly bytes: Uint8Array,
  ) {
    super(dict);
  }

  override getContentsSize(): number {
    return this.bytes.length;
  }

  override copyBytesInto(buffer: Uint8Array, offset: number): number {
    this.updateDict();
    let end = offset + this.dict.copyBytesInto(buffer, offset);
    for (const part of [latin1fromString('\nstream\n'), this.bytes, latin1fromString('\nendstream')]) {
      buffer.set(part, end);
      end += part.length;
    }
    return end - offset;
  }
}

/** A PDF under construction. */
export class Writer {
  pageCount = 0;
  private readonly fonts: PDFDict;
  private readonly fontsRef: PDFRef;

  private constructor(readonly document: PDFDocument) {
    this.fonts = document.context.obj({});
    this.fontsRef = document.context.register(this.fonts);
  }

  static async start(title: string): Promise<Writer> {
    const document = await PDFDocument.create({ updateMetadata: false });
    document.setTitle(title);
    document.setProducer(say('pdf.producer'));
    document.setCreationDate(new Date());
    return new Writer(document);
  }

  /** Makes a font available on every page, and returns the operator that selects it at size 1. */
  addFont(font: PDFRef): string {
    const name = PDFName.of(`F${this.fonts.keys().length}`);
    this.fonts.set(name, font);
    return `${name} 1 Tf`;
  }

  /** Stores a JPEG that the app encoded, as it is. */
  addJpeg({ bytes, width, height, colorSpace }: Jpeg): PDFRef {
    const { context } = this.document;
    const dict = context.obj({
      Type: 'XObject',
      Subtype: 'Image',
      Width: width,
      Height: height,
      ColorSpace: colorSpace,
      BitsPerComponent: 8,
      Filter: 'DCTDecode',
    });
    return context.register(new BulkStream(dict, bytes));
  }

  addPage(sheet: Sheet): void {
    const { context, catalog } = this.document;
    const contents = context.flateStream(latin1fromString(sheet.operators.join('\n')));
    const page = context.obj({
      Type: 'Page',
      Parent: catalog.get(PDFName.of('Pages')),
      MediaBox: [0, 0, sheet.size.width, sheet.size.height],
      Resources: { Font: this.fontsRef, XObject: sheet.images },
      Contents: context.register(new BulkStream(contents.dict, contents.contents)),
    });
    // PDFDocument.addPage walks every earlier page.
    catalog.Pages().pushLeafNode(context.register(page));
    this.pageCount++;
  }

  finish(): Promise<Uint8Array> {
    return this.document.save({ addDefaultPage: false, updateFieldAppearances: false, objectsPerTick: 500 });
  }
}
