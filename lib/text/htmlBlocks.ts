import type { Job } from '@/lib/job';

import type { Block } from './blocks';
import { HtmlTable } from './htmlTable';
import { bullet, numbering, wholeNumber, type NextMarker } from './listMarkers';
import { pictureText, walkHtml, type Attributes, type HtmlVisitor } from './walkHtml';

const BLOCK_TAGS = new Set(
  `address article aside blockquote caption center dd details dialog dir div dl dt fieldset figcaption figure footer
  form h1 h2 h3 h4 h5 h6 header hgroup hr img legend li main menu nav ol p pre section summary table td textarea th
  tr ul xmp`.split(/\s+/),
);
const INDENTING_TAGS = new Set(['blockquote', 'dd', 'dir', 'menu', 'ol', 'ul']);
const PREFORMATTED_TAGS = new Set(['pre', 'textarea', 'xmp']);
/** Deeper levels line up with this one, or they would leave no room for text. */
const MAX_INDENT = 10;

// Without these, 10<sup>6</sup> would read as 106.
const FIGURES = '0123456789+-−';
const SMALL_FIGURES = { sup: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻', sub: '₀₁₂₃₄₅₆₇₈₉₊₋₋' };

/** What an element passes down to its content. */
interface Context {
  blocks: Block[];
  depth: number;
  headingLevel: number;
  isPreformatted: boolean;
  nextMarker: NextMarker;
  table?: HtmlTable;
}

class BlockCollector implements HtmlVisitor {
  readonly blocks: Block[] = [];
  private context: Context = {
    blocks: this.blocks,
    depth: 0,
    headingLevel: 0,
    isPreformatted: false,
    nextMarker: bullet,
  };
  private readonly outer: Context[] = [];
  private pending = '';
  private marker?: string;
  private smallFigures?: string;

  open(tag: string, attributes: Attributes): void {
    if (tag === 'br') this.pending += '\n';
    if (tag === 'sup' || tag === 'sub') this.smallFigures = SMALL_FIGURES[tag];
    if (!BLOCK_TAGS.has(tag)) return;
    this.endParagraph();
    this.outer.push(this.context);
    const context = (this.context = { ...this.context });
    if (INDENTING_TAGS.has(tag)) {
      context.depth = Math.min(MAX_INDENT, context.depth + 1);
      context.nextMarker = tag === 'ol' ? numbering(attributes) : bullet;
    } else if (PREFORMATTED_TAGS.has(tag)) context.isPreformatted = true;
    else if (/^h\d/.test(tag)) context.headingLevel = Number(tag[1]);
    else if (tag === 'li') this.marker = context.nextMarker(attributes);
    else if (tag === 'table') context.table = new HtmlTable();
    else if (tag === 'tr') context.table?.startRow();
    else if (tag === 'td' || tag === 'th')
      context.blocks = context.table?.startCell(tag === 'th', attributes) ?? context.blocks;
    else if (tag === 'img') context.blocks.push(pictureOf(attributes));
  }

  text(text: string): void {
    const { smallFigures } = this;
    const spaced = this.context.isPreformatted ? text : text.replace(/[\t\n\f\r]+/g, ' ');
    this.pending += smallFigures
      ? spaced.replace(/[\d+−-]/g, (figure) => smallFigures[FIGURES.indexOf(figure)])
      : spaced;
  }

  close(tag: string): void {
    if (tag === 'sup' || tag === 'sub') this.smallFigures = undefined;
    if (!BLOCK_TAGS.has(tag)) return;
    this.endParagraph();
    if (tag === 'li') this.marker = undefined;
    const { table, blocks } = this.context;
    if (tag === 'table') table?.finish().forEach((block) => blocks.push(block));
    this.context = this.outer.pop() ?? this.context;
  }

  endParagraph(): void {
    const { pending, marker } = this;
    const { blocks, depth, headingLevel, isPreformatted } = this.context;
    this.pending = '';
    if (!pending.trim()) return;
    const text = isPreformatted
      ? pending.replace(/^\r?\n/, '').trimEnd()
      : pending
          .replace(/ {2,}/g, ' ')
          .replace(/ ?\n ?/g, '\n')
          .trim();
    this.marker = undefined;
    if (headingLevel)
      blocks.push({ kind: 'heading', level: headingLevel, text: marker ? `${marker} ${text}` : text });
    else blocks.push({ kind: 'paragraph', text, depth, marker });
  }
}

function pictureOf({ src = '', alt, width }: Attributes): Block {
  const pixels = width?.includes('%') ? 0 : wholeNumber(width, 0);
  const base64 = src.slice(src.indexOf(',') + 1);
  return { kind: 'picture', base64, text: pictureText(alt), width: pixels > 0 ? pixels : undefined };
}

export async function blocksOfHtml(source: string, job: Job): Promise<Block[]> {
  const collector = new BlockCollector();
  await walkHtml(source, collector, job);
  collector.endParagraph();
  return collector.blocks;
}
