import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';
import type { Graphics } from '@/lib/imaging/drawing/graphics';
import { pace, type Job } from '@/lib/job';
import { headerText, setHeader } from '@/lib/pdf/build/header';
import { PAPER } from '@/lib/pdf/build/pageLayout';
import { Writer } from '@/lib/pdf/build/writer';
import type { PdfOptions } from '@/lib/pdf/options';
import { isListItem, type Block } from '@/lib/text/blocks';
import { piecesOf } from '@/lib/text/pieces';

import { charactersBeyondHelvetica, printable } from './characters';
import { Flow } from './flow';
import type { FontSource } from './fontSource';
import { setHeading, setParagraph, type Steps } from './textBlocks';
import { decodePicture, setPicture } from './textPicture';
import { setTable } from './textTable';
import { Typesetter } from './typesetter';

const BLOCK_GAP = 7;
const LIST_ITEM_GAP = 2;
const PIECE_LENGTH = 32 * 1024;

/** The blocks with their text made printable, and what has to be known of it before any is set. */
interface Copy {
  blocks: Block[];
  unusual: Set<string>;
  characters: number;
  hasBold: boolean;
}

function* prepare(blocks: Block[], copy: Copy): Steps {
  function* clean(text: string): Generator<void, string> {
    const pieces: string[] = [];
    for (const piece of piecesOf(text, PIECE_LENGTH)) {
      const cleaned = printable(piece);
      charactersBeyondHelvetica(cleaned).forEach((character) => copy.unusual.add(character));
      copy.characters += cleaned.length + 1;
      pieces.push(cleaned);
      yield;
    }
    return pieces.join('').trimEnd();
  }

  for (const block of blocks) {
    if (block.kind === 'table') {
      const rows = block.rows.map((row) => row.map((cell) => ({ ...cell })));
      for (const cell of rows.flat()) {
        cell.text = yield* clean(cell.text);
        copy.hasBold ||= cell.isHeader;
      }
      copy.blocks.push({ ...block, rows });
    } else {
      const text = yield* clean(block.text);
      if (text) copy.blocks.push({ ...block, text });
      copy.hasBold ||= block.kind === 'heading';
    }
  }
}

/** `graphics` may be a loader, which is called only if the blocks hold a picture. 'Fit' means A4. */
export async function buildTextPdf(
  graphics: Graphics | (() => Promise<Graphics>),
  blocks: Block[],
  options: PdfOptions,
  fonts: FontSource,
  job: Job,
): Promise<{ pdf: Uint8Array; pageCount: number }> {
  const header = headerText(options.header);
  const copy: Copy = {
    blocks: [],
    unusual: new Set(charactersBeyondHelvetica(header)),
    characters: 0,
    hasBold: false,
  };
  await pace(job, () => [0, 1])(prepare(blocks, copy));
  if (copy.blocks.length === 0) throw new UserError(say('pdf.noText'));

  const writer = await Writer.start(options.title);
  const typesetter = await Typesetter.open(writer, fonts, copy.unusual, copy.hasBold);
  const paper = PAPER[options.pageSize === 'Fit' ? 'A4' : options.pageSize];
  const flow = new Flow(writer, paper, header ? setHeader(typesetter, header) : null);
  const run = pace(job, () => [Math.min(typesetter.charactersSet, copy.characters), copy.characters]);
  let loaded: Graphics | undefined;

  for (const [index, block] of copy.blocks.entries()) {
    flow.skip(isListItem(block) && isListItem(copy.blocks[index - 1]) ? LIST_ITEM_GAP : BLOCK_GAP);
    if (block.kind === 'heading') await run(setHeading(flow, typesetter, block.level, block.text));
    else if (block.kind === 'paragraph') await run(setParagraph(flow, typesetter, block));
    else if (block.kind === 'table') await run(setTable(flow, typesetter, block.rows));
    else {
      loaded ??= typeof graphics === 'function' ? await graphics() : graphics;
      const jpeg = await decodePicture(loaded, block);
      await run(
        jpeg
          ? setPicture(flow, writer, jpeg, block.width)
          : setParagraph(flow, typesetter, { kind: 'paragraph', text: block.text }),
      );
    }
  }
  flow.endPage();
  return { pdf: await writer.finish(), pageCount: writer.pageCount };
}
