import { advance } from '@/components/scan/advance';
import { usePlace } from '@/components/scan/place';
import { ActionBar } from '@/components/ui/controls/ActionBar';
import { confirmRisk } from '@/components/ui/overlays/ask';
import { showMenu } from '@/components/ui/overlays/choose';
import { attempt } from '@/lib/features/feedback/notices';
import { roomLeft, type Draft } from '@/lib/features/scan/draft';
import { currentDraft } from '@/lib/features/scan/draftStore';
import { movePage, removePage, rotatePage } from '@/lib/features/scan/editing';
import { say } from '@/lib/i18n';

function askWhereTo(pageId: string, index: number): Promise<void> {
  const last = currentDraft().pages.length - 1;
  const to = (target: number) => ({
    disabled: target === index || target < 0 || target > last,
    onPress: () => movePage(pageId, target),
  });
  return showMenu(say('pages.move.numbered', { number: index + 1 }), [
    { label: say('pages.moveFirst'), icon: 'page-first', ...to(0) },
    { label: say('pages.moveEarlier'), icon: 'chevron-left', ...to(index - 1) },
    { label: say('pages.moveLater'), icon: 'chevron-right', ...to(index + 1) },
    { label: say('pages.moveLast'), icon: 'page-last', ...to(last) },
  ]);
}

async function askToDelete(pageId: string, index: number): Promise<void> {
  if (!(await confirmRisk(say('pages.deleteTitle', { number: index + 1 }), say('common.cannotUndo')))) return;
  const { pages } = currentDraft();
  usePlace.setState({ pageId: (pages[index + 1] ?? pages[index - 1])?.id ?? null });
  await removePage(pageId);
}

/** A quick second tap must not be lost, so this waits for no disk, and touches the place to put off the redrawing. */
function rotate(pageId: string): void {
  usePlace.setState({ pageId });
  void attempt(() => rotatePage(pageId));
}

const ACTIONS = [
  { name: 'recrop', icon: 'crop', act: (pageId: string) => advance({ type: 'recrop', pageId }) },
  { name: 'refilter', icon: 'auto-fix', act: (pageId: string) => advance({ type: 'refilter', pageId }) },
  { name: 'rotate', icon: 'rotate-right', act: rotate },
  { name: 'move', icon: 'swap-horizontal', act: askWhereTo },
  { name: 'delete', icon: 'delete-outline', act: askToDelete },
] as const;

interface PageActionsProps {
  draft: Draft;
  /** Of the chosen page. */
  index: number;
}

export function PageActions({ draft, index }: PageActionsProps) {
  const { pages } = draft;
  return (
    <ActionBar
      actions={[
        {
          icon: 'plus',
          label: say('pages.add'),
          disabled: roomLeft(draft) <= 0,
          onPress: () => advance({ type: 'openCamera' }),
        },
        ...ACTIONS.map(({ name, icon, act }) => ({
          icon,
          label: say(`pages.${name}`),
          'aria-label': say(`pages.${name}.numbered`, { number: index + 1 }),
          disabled: pages.length < (name === 'move' ? 2 : 1),
          onPress: () => act(pages[index].id, index),
        })),
      ]}
    />
  );
}
