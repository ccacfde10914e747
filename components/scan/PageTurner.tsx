import { IconButton } from '@/components/ui/controls/IconButton';
import { say } from '@/lib/i18n';

const WAYS = [
  { name: 'previous', icon: 'chevron-left', step: -1 },
  { name: 'next', icon: 'chevron-right', step: 1 },
] as const;

interface PageTurnerProps {
  noun: 'page' | 'photo';
  pageIds: string[];
  pageId: string;
  onTurn(pageId: string): unknown;
}

/** A header's two arrows, when the page is one of several. */
export function PageTurner({ noun, pageIds, pageId, onTurn }: PageTurnerProps) {
  const index = pageIds.indexOf(pageId);
  if (index < 0 || pageIds.length < 2) return null;
  return WAYS.map(({ name, icon, step }) => (
    <IconButton
      key={name}
      icon={icon}
      label={say(`scan.${name}.${noun}`)}
      disabled={!pageIds[index + step]}
      onPress={() => onTurn(pageIds[index + step])}
    />
  ));
}
