import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useBrowserBack } from './useBrowserBack';

/** While `isAtRisk`, every way back (arrow, swipe, system or browser Back) waits for `mayLeave`. */
export function useLeaveGuard(isAtRisk: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  useBrowserBack(navigation.goBack, isAtRisk);
  usePreventRemove(isAtRisk, ({ data: { action } }) => {
    // Export returns to Documents this way, once the text is safe in a PDF.
    const allowed = action.type === 'POP_TO' ? Promise.resolve(true) : mayLeave();
    void allowed.then((yes) => yes && navigation.dispatch(action));
  });
}
