import { Parser } from 'htmlparser2';

import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import { checkpoint, type Job } from '@/lib/job';

export type Attributes = Record<string, string | undefined>;

/** Every `open` is matched by a `close`. An `img` always holds its picture as base64. */
export interface HtmlVisitor {
  open(tag: string, attributes: Attributes): void;
  text(text: string): void;
  close(tag: string): void;
}

/** Twice what browsers nest, which leaves room for old pages that never close their tags. */
const MAX_DEPTH = 1024;
/** About a tenth of a second without a JIT. */
const CHUNK_LENGTH = 64 * 1024;

const NEVER_SHOWN = new Set(
  'script style title template iframe noembed noframes svg audio video datalist select annotation rp'.split(
    ' ',
  ),
);
const EMBEDDED_PICTURE = /^\s*data:image\/(png|jpe?g|gif|webp|bmp)(;[\w=.-]+)*;base64,/i;

function isHidden(tag: string, { hidden, style }: Attributes): boolean {
  if (NEVER_SHOWN.has(tag)) return true;
  // Some pages hide their whole body until a script has run.
  if (tag === 'body' || tag === 'html') return false;
  return hidden !== undefined || (style !== undefined && /(^|[;\s])display\s*:\s*none/i.test(style));
}

export function pictureText(alt = ''): string {
  const description = alt.replace(/\s+/g, ' ').trim();
  return description ? say('pdf.describedPicture', { description }) : say('pdf.picture');
}

/** Visits what a reader would see of a page, without building its tree, and yields between chunks. */
export async function walkHtml(source: string, visitor: HtmlVisitor, job: Job): Promise<void> {
  let depth = 0;
  let hiddenFrom = Infinity;

  const parser = new Parser({
    onopentag(tag, attributes: Attributes) {
      if (++depth > MAX_DEPTH)
        throw new UserError(say('text.tooDeep', { limit: MAX_DEPTH.toLocaleString('en') }));
      if (depth > hiddenFrom) return;
      if (isHidden(tag, attributes)) {
        hiddenFrom = depth;
      } else if (tag === 'img' && !EMBEDDED_PICTURE.test(attributes.src ?? '')) {
        hiddenFrom = depth;
        if (attributes.alt?.trim()) visitor.text(pictureText(attributes.alt));
      } else {
        visitor.open(tag, attributes);
      }
    },
    ontext(text) {
      if (depth < hiddenFrom) visitor.text(text);
    },
    onclosetag(tag) {
      // A file that ends in the middle of a tag closes one more than it opened.
      if (depth === 0) return;
      if (depth < hiddenFrom) visitor.close(tag);
      if (depth === hiddenFrom) hiddenFrom = Infinity;
      depth--;
    },
  });

  for (let start = 0; start < source.length; start += CHUNK_LENGTH) {
    await checkpoint(job, start, source.length);
    parser.write(source.slice(start, start + CHUNK_LENGTH));
  }
  parser.end();
}
