import { launchApp } from './app';

/** Starts the app, and gives the few things that a user does with it. */
export function startAsUser() {
  const library = launchApp();
  const { screen, fireEvent, waitFor, act } = library;
  const { BackHandler } = jest.requireActual('react-native');
  const backHandlers = [];
  BackHandler.addEventListener = (_, handler) => {
    backHandlers.push(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  };

  async function press(role, name) {
    const target = await screen.findByRole(role, { name, disabled: false });
    await act(async () => fireEvent.press(target));
  }

  const user = {
    ...library,
    press,
    async tap(...names) {
      for (const name of names) await press('button', name);
    },
    see: (name) => screen.findByRole('heading', { name }),
    type: async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text),
    systemBack: () => act(async () => void backHandlers.findLast((handler) => handler())),
    /** There is no layout engine here, so a view that waits for its size is told one. */
    layOut(testId) {
      const layout = { x: 0, y: 0, width: 360, height: 480 };
      for (const view of screen
        .getByTestId(testId)
        .findAll(({ type, props }) => typeof type === 'string' && props.onLayout)) {
        fireEvent(view, 'layout', { nativeEvent: { layout } });
      }
    },
    async confirmCrop() {
      await user.see('Crop');
      user.layOut('crop-editor');
      const editor = screen.getByTestId('crop-editor');
      await waitFor(() => expect(editor).not.toBeBusy());
      await user.tap('Confirm');
      // Compared here, since a failing matcher would spend seconds printing each element.
      await waitFor(() => expect(screen.queryByTestId('crop-editor') === editor).toBe(false));
    },
    async openTool(name) {
      await press('tab', 'Tools');
      await user.tap(new RegExp(`^${name},`));
    },
  };
  return user;
}
