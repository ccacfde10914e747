import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';

/** A field's error line. */
const ROOM_BELOW = 28;

/**
 * Props for a ScrollView that the keyboard makes shorter. Android and browsers then scroll to the focused
 * field by themselves, and iOS does not.
 */
export function useFieldInView() {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _width, height) => {
      const hidden = y + height + ROOM_BELOW - layout.height;
      if (hidden > 0) scroller.current?.scrollTo({ y: hidden, animated: false });
    });
  }

  return Platform.OS === 'ios' ? { ref: scroller, innerViewRef: content as RefObject<View>, onLayout } : {};
}
