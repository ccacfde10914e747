import { IconButton } from '@/components/ui/controls/IconButton';
import type { DraftPage } from '@/lib/features/scan/draft';
import { say } from '@/lib/i18n';

const WAYS = [
  { name: 'previous', icon: 'chevron-left', step: -1 },
  { name: 'next', icon: 'chevron-right', step: 1 },
] as const;

interface PageTurnerProps {
  noun: 'page' | 'photo';
  pages: DraftPage[];
  page: DraftPage;
  onTurn(pageId: string): unknown;
}

/** A header's two arrows, when the page is one of several. */
export function PageTurner({ noun, pages, page, onTurn }: PageTurnerProps) {
  const index = pages.indexOf(page);
  if (index < 0 || pages.length < 2) return null;
  return WAYS.map(({ name, icon, step }) => (
    <IconButton
      key={name}
      icon={icon}
      label={say(`scan.${name}.${noun}`)}
      disabled={!pages[index + step]}
      onPress={() => onTurn(pages[index + step].id)}
    />
  ));
}
