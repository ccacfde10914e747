import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/** True for a moment after a screen comes to the front, when a tap is the second half of a double tap on the last one. */
export function useJustArrived(): boolean {
  const [justArrived, setJustArrived] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setJustArrived(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setJustArrived(true);
      };
    }, []),
  );
  return justArrived;
}
