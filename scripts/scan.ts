import { readFile, stat } from 'node:fs/promises';
import { parse } from 'node:path';
import { parseArgs } from 'node:util';

import type { SkImage } from '@shopify/react-native-skia';
import { z } from 'zod';

import { cutLongPicture, isLongPicture } from '@/lib/imaging/cut/longPicture';
import { disposing } from '@/lib/imaging/drawing/disposal';
import { FILTERS, type Crop } from '@/lib/imaging/edits';
import { FULL_FRAME } from '@/lib/imaging/geometry';
import { openPhoto, refuseOversizedFile } from '@/lib/imaging/import/photo';
import { readHeader } from '@/lib/imaging/import/photoFile';
import { renderPage } from '@/lib/imaging/page';
import { buildScanPdf } from '@/lib/pdf/build/scanPdf';
import { PAGE_QUALITY, PAGE_SIZES, QUALITIES } from '@/lib/pdf/options';
import { headerRule, passwordRule } from '@/lib/pdf/rules';
import { automaticCrop } from '@/scripts/support/automaticCrop';
import { runCommand } from '@/scripts/support/command';
import { nodeFonts } from '@/scripts/support/nodeFonts';
import { loadGraphics } from '@/scripts/support/nodeGraphics';
import { writeOutput } from '@/scripts/support/output';

const USAGE =
  `Usage: scan PHOTO... --out FILE.pdf [--filter ${FILTERS.join('|')}] [--page-size ${PAGE_SIZES.join('|')}] ` +
  `[--quality ${QUALITIES.join('|')}] [--header TEXT] [--fill] [--full-image] [--password TEXT]`;

/** Nothing is stored and no GPU limits the size, so photos of up to 27 MP skip the app's shrinking pass. */
const MAX_PHOTO_EDGE = 6000;

const AS_IT_IS: Crop = { corners: FULL_FRAME, rotation: 0, focalLength: null };

const choice = <const Name extends string>(flag: string, names: readonly Name[]) =>
  z.enum(names, `--${flag} must be one of: ${names.join(', ')}`);

const requestRule = z.object({
  photos: z.array(z.string()).min(1, USAGE),
  out: z.string(USAGE).min(1, USAGE),
  filter: choice('filter', FILTERS).default('auto'),
  'page-size': choice('page-size', PAGE_SIZES).default('A4'),
  quality: choice('quality', QUALITIES).default('high'),
  header: headerRule.optional(),
  fill: z.boolean().default(false),
  'full-image': z.boolean().default(false),
  password: passwordRule.optional(),
});
type Request = z.infer<typeof requestRule>;

function readRequest(): Request {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      out: text,
      filter: text,
      'page-size': text,
      quality: text,
      header: text,
      fill: { type: 'boolean' },
      'full-image': { type: 'boolean' },
      password: text,
    },
  });
  const { data, error } = requestRule.safeParse({ ...values, photos: positionals });
  if (error) throw new Error(error.issues[0].message);
  return data;
}

async function checkFile(path: string): Promise<void> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new Error(`There is no file at ${path}`);
  refuseOversizedFile(path, file.size);
}

async function* scanPages(request: Request): AsyncIterable<Uint8Array> {
  const graphics = await loadGraphics();
  const look = { filter: request.filter, brightness: 0, contrast: 0 };
  const scanImage = (image: SkImage, crop: Crop) =>
    disposing((disposeLater) => {
      disposeLater(image);
      return renderPage(graphics, image, crop, look, PAGE_QUALITY[request.quality]).jpeg;
    });

  for (const path of request.photos) {
    const bytes = await readFile(path);
    if (isLongPicture(readHeader(bytes, path))) {
      for (const piece of await cutLongPicture(graphics, bytes, path))
        yield scanImage(await piece(), AS_IT_IS);
    } else {
      const { image, focalLength } = await openPhoto(graphics, bytes, path, MAX_PHOTO_EDGE);
      yield scanImage(image, request['full-image'] ? AS_IT_IS : automaticCrop(graphics, image, focalLength));
    }
  }
}

runCommand(async () => {
  const request = readRequest();
  for (const path of request.photos) await checkFile(path);
  const options = {
    title: parse(request.out).name,
    pageSize: request['page-size'],
    header: request.header || null,
    fillPage: request.fill,
  };
  let pdf = await buildScanPdf(scanPages(request), options, nodeFonts);
  if (request.password)
    pdf = await (await import('@/lib/pdf/edit/protect')).protectPdf(pdf, request.password);
  await writeOutput(request.out, pdf);
});
