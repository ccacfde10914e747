import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { isIos } from '@/__tests__/support/phone';
import { useFieldInView } from '@/components/ui/frames/useFieldInView';

(isIos ? it : it.skip)('scrolls a dialog only as far as the keyboard has hidden its field', () => {
  const { ref, innerViewRef, onLayout } = renderHook(useFieldInView).result.current;
  const scrollTo = jest.fn();
  Object.assign(ref, { current: { scrollTo } });
  Object.assign(innerViewRef, { current: {} });
  const field = { measureLayout: (_content, measured) => measured(20, 300, 280, 46) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as never);

  for (const height of [500, 250]) onLayout({ nativeEvent: { layout: { height } } } as never);
  expect(scrollTo.mock.calls).toEqual([[{ y: 124, animated: false }]]);
});
