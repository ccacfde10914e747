import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import type { ScanPdfOptions } from '@/lib/pdf/options';
import { charactersBeyondHelvetica } from '@/lib/pdf/text/characters';
import type { FontSource } from '@/lib/pdf/text/fontSource';
import { Typesetter } from '@/lib/pdf/text/typesetter';

import { headerText, setHeader } from './header';
import { describeJpeg } from './jpegHeader';
import { layOutImage } from './pageLayout';
import { Sheet } from './sheet';
import { Writer } from './writer';

/** One page for each JPEG, stored as it is. A header that cannot be drawn fails before the first is pulled. */
export async function buildScanPdf(
  jpegs: AsyncIterable<Uint8Array>,
  options: ScanPdfOptions,
  fonts: FontSource,
): Promise<Uint8Array> {
  const writer = await Writer.start(options.title);
  const header = headerText(options.header);
  const unusual = new Set(charactersBeyondHelvetica(header));
  const drawHeader = header ? setHeader(await Typesetter.open(writer, fonts, unusual, false), header) : null;

  for await (const bytes of jpegs) {
    const jpeg = await describeJpeg(bytes);
    const layout = layOutImage(jpeg, options, header !== '');
    const sheet = new Sheet(layout.sheet);
    drawHeader?.(sheet);
    sheet.drawImage(writer.addJpeg(jpeg), layout.box);
    writer.addPage(sheet);
  }
  if (writer.pageCount === 0) throw new UserError(say('pdf.noPages'));
  return writer.finish();
}
