import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import { usePlace } from '@/components/scan/place';
import type { Size } from '@/lib/imaging/geometry';

import { tilesInView } from './gridLayout';

/** Longer than the gap between two flicks of a thumb. */
const REST_MS = 400;
const NONE = { first: 0, last: -1 };

const useRange = create(() => NONE);

export const useIsAtRest = (index: number) => useRange(({ first, last }) => index >= first && index <= last);

/**
 * Drawing a thumbnail holds the JavaScript thread, so it is left to the tiles in view, and to times when the grid is
 * in front and is neither scrolled nor dragged.
 */
export function useTilesAtRest(view: Size | undefined, isDragging: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!view || !isFocused || isDragging) return;
    const rest = () => useRange.setState(tilesInView(view, usePlace.getState().gridOffset));
    let timer = setTimeout(rest);
    function disturb() {
      clearTimeout(timer);
      useRange.setState(NONE, true);
    }
    const unsubscribe = usePlace.subscribe(() => {
      disturb();
      timer = setTimeout(rest, REST_MS);
    });
    return () => {
      unsubscribe();
      disturb();
    };
  }, [view, isFocused, isDragging]);
}
