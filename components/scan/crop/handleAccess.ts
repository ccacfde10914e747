import type { AccessibilityActionEvent } from 'react-native';

import { say } from '@/lib/i18n';
import type { Handle } from '@/lib/imaging/editor/handles';
import type { Point } from '@/lib/imaging/geometry';

const WAYS = { left: { x: -1, y: 0 }, right: { x: 1, y: 0 }, up: { x: 0, y: -1 }, down: { x: 0, y: 1 } };
type Way = keyof typeof WAYS;

const KEYS: Partial<Record<string, Way>> = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
};
const SIDEWAYS: Way[] = ['left', 'right'];
const UPRIGHT: Way[] = ['up', 'down'];
const ANY_WAY = [...SIDEWAYS, ...UPRIGHT];

const HANDLE_TRAITS = [
  { name: 'crop.topLeft', ways: ANY_WAY, outwards: { x: -1, y: -1 } },
  { name: 'crop.topRight', ways: ANY_WAY, outwards: { x: 1, y: -1 } },
  { name: 'crop.bottomRight', ways: ANY_WAY, outwards: { x: 1, y: 1 } },
  { name: 'crop.bottomLeft', ways: ANY_WAY, outwards: { x: -1, y: 1 } },
  { name: 'crop.top', ways: UPRIGHT, outwards: WAYS.up },
  { name: 'crop.right', ways: SIDEWAYS, outwards: WAYS.right },
  { name: 'crop.bottom', ways: UPRIGHT, outwards: WAYS.down },
  { name: 'crop.left', ways: SIDEWAYS, outwards: WAYS.left },
] as const;

/** In screen points. */
const FINE_STEP = 1;
const COARSE_STEP = 8;

/** The props that let a screen reader, or a browser's arrow keys, move a handle. */
export function handleAccess(handle: Handle, position: Point, onNudge: (by: Point) => void) {
  const { name, ways, outwards } = HANDLE_TRAITS[handle];
  const [across, down] = [position.x, position.y].map((fraction) => Math.round(fraction * 100));
  const nudge = ({ x, y }: Point, step: number) => onNudge({ x: x * step, y: y * step });

  return {
    accessible: true,
    tabIndex: 0,
    accessibilityRole: 'adjustable',
    'aria-label': say(name),
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': outwards.x ? across : down,
    'aria-valuetext': say('crop.position', { across, down }),
    accessibilityActions: [
      { name: 'increment', label: say('crop.move.outwards') },
      { name: 'decrement', label: say('crop.move.inwards') },
      ...ways.map((way) => ({ name: way, label: say(`crop.move.${way}`) })),
    ],
    onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
      const way = ways.find((known) => known === actionName);
      nudge(way ? WAYS[way] : outwards, actionName === 'decrement' ? -COARSE_STEP : COARSE_STEP);
    },
    onKeyDown(event: Pick<KeyboardEvent, 'key' | 'shiftKey' | 'preventDefault'>) {
      const way = KEYS[event.key];
      if (!way || !ways.includes(way)) return;
      event.preventDefault();
      nudge(WAYS[way], event.shiftKey ? COARSE_STEP : FINE_STEP);
    },
  } as const;
}
