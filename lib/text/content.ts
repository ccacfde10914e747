import type { Job } from '@/lib/job';

import { blockText, isListItem, type Block } from './blocks';
import { blocksOfHtml } from './htmlBlocks';
import type { ImportedFile } from './importFile';

export async function contentOf(file: Pick<ImportedFile, 'kind' | 'source'>, job: Job): Promise<Block[]> {
  if (file.kind === 'text') return [{ kind: 'paragraph', text: file.source }];
  return blocksOfHtml(file.source, job);
}

export function plainTextOf(blocks: Block[]): string {
  const gapBefore = (index: number) =>
    isListItem(blocks[index - 1]) && isListItem(blocks[index]) ? '\n' : '\n\n';
  return blocks.map((block, index) => (index > 0 ? gapBefore(index) : '') + blockText(block)).join('');
}
