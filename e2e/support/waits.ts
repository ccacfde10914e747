/** Until the footer of the screen in front takes taps, which it does not in the moment after it arrives. */
export const footerReady = (page) =>
  page.getByTestId('arrival-guard').filter({ visible: true }).waitFor({ state: 'hidden' });

/** Until the locator's contents have stayed the same for some frames, and nothing in it is fading. */
export function stillnessOf(locator) {
  return locator.evaluate(async (root) => {
    const isBusy = () =>
      root
        .getAnimations({ subtree: true })
        .some((each) => each.playState === 'running' && each.effect.getTiming().iterations < Infinity);
    for (let [last, frames] = ['', 0]; frames < 8; last = root.innerHTML) {
      await new Promise(requestAnimationFrame);
      frames = root.innerHTML === last && !isBusy() ? frames + 1 : 0;
    }
  });
}
