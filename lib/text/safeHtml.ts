import { escapeAttrValue, escapeHtml, FilterXSS, type IWhiteList } from 'xss';

import type { Job } from '@/lib/job';

import { READER_POLICY_TAG } from './readerPolicy';
import { walkHtml, type Attributes } from './walkHtml';

const EVERYWHERE = ['align', 'dir', 'lang', 'style'];
// No attribute here holds an address but an image's, and walkHtml passes on only embedded images.
const EXTRA_ATTRIBUTES: IWhiteList = {
  img: ['src', 'alt', 'width'],
  li: ['value'],
  ol: ['start', 'type', 'reversed'],
  td: ['colspan', 'rowspan'],
  th: ['colspan', 'rowspan'],
};
const TAGS =
  `abbr address article aside b bdi bdo big blockquote br caption center cite code dd del details dfn div dl
  dt em figcaption figure footer h1 h2 h3 h4 h5 h6 header hr i img ins kbd li main mark nav ol p pre q rt ruby s samp
  section small span strike strong sub summary sup table tbody td tfoot th thead tr tt u ul var`.split(/\s+/);
const EMPTY_TAGS = new Set(['br', 'hr', 'img']);
/** Their content keeps its place, inside something that does nothing. */
const STAND_INS = new Map(
  Object.entries({
    a: 'u',
    fieldset: 'div',
    form: 'div',
    legend: 'div',
    menu: 'ul',
    textarea: 'pre',
    xmp: 'pre',
  }),
);
// Colours are left out: without the page's style sheet and backgrounds they can make text unreadable.
const KEYWORD = /^[a-z\d -]+$/i;
const STYLES = {
  'font-style': KEYWORD,
  'font-weight': KEYWORD,
  'text-align': KEYWORD,
  'text-decoration': KEYWORD,
};

const allowed = new Map(TAGS.map((tag) => [tag, [...EVERYWHERE, ...(EXTRA_ATTRIBUTES[tag] ?? [])]]));
const sanitiser = new FilterXSS({ whiteList: Object.fromEntries(allowed), css: { whiteList: STYLES } });

const HEAD = `<!doctype html><html><head><meta charset="utf-8">
${READER_POLICY_TAG}
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<style>
:root { color-scheme: light dark; background: Canvas; color: CanvasText; -webkit-text-size-adjust: 100% }
body { margin: 16px; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: break-word }
h1, h2, h3 { line-height: 1.25 }
h1 { font-size: 1.6em }
img { max-width: 100%; height: auto }
pre { white-space: pre-wrap; font-size: 14px }
ul, ol { padding-inline-start: 24px }
blockquote, dd, figure { margin-inline: 16px 0 }
table { display: block; overflow-x: auto; border-collapse: collapse; margin-block: 16px }
th, td { padding: 4px 8px; border-bottom: 1px solid #8886; text-align: start; vertical-align: top }
</style></head><body dir="auto">`;

function openingTag(tag: string, attributes: Attributes): string {
  const kept = allowed.get(tag)?.filter((name) => attributes[name] !== undefined) ?? [];
  if (kept.length === 0) return `<${tag}>`;
  const written = kept.map((name) => ` ${name}="${escapeAttrValue(attributes[name] ?? '')}"`);
  return sanitiser.process(`<${tag}${written.join('')}>`);
}

/** A whole document for the reader, written afresh from what the page shows. It can run and fetch nothing. */
export async function safeHtml(source: string, job: Job): Promise<string> {
  const parts = [HEAD];
  const safeTag = (tag: string) => (allowed.has(tag) ? tag : STAND_INS.get(tag));
  await walkHtml(
    source,
    {
      open(name, attributes) {
        const tag = safeTag(name);
        if (tag) parts.push(openingTag(tag, attributes));
      },
      text: (text) => parts.push(/[&<>]/.test(text) ? escapeHtml(text.replace(/&/g, '&amp;')) : text),
      close(name) {
        const tag = safeTag(name);
        if (tag && !EMPTY_TAGS.has(tag)) parts.push(`</${tag}>`);
      },
    },
    job,
  );
  return `${parts.join('')}</body></html>`;
}
