import { LIFT_MS } from '@/lib/imaging/editor/handlesRelease';

const STEPS = 8;

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger on the screen, through the browser's own touch input. */
export async function press(page, point) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at = point;
  await send('touchStart', [at]);
  return {
    async moveTo(to, steps = STEPS) {
      for (let left = steps; left > 0; left--) {
        at = { x: at.x + (to.x - at.x) / left, y: at.y + (to.y - at.y) / left };
        await send('touchMove', [at]);
        await page.evaluate(() => new Promise(requestAnimationFrame));
      }
    },
    /** Stays put until, by the page's own clock, the last step cannot be taken for the slip of a lifting finger. */
    async rest() {
      const until = (await page.evaluate(() => Date.now())) + LIFT_MS;
      await page.waitForFunction((time) => Date.now() > time, until);
    },
    async lift() {
      await send('touchEnd', []);
      await session.detach();
    },
  };
}

/** Drags between two points of the viewport. With `heldUntil`, the finger stays put until that resolves. */
export async function drag(page, from, to, { heldUntil = undefined } = {}) {
  const finger = await press(page, from);
  await heldUntil?.();
  await finger.moveTo(to);
  await finger.rest();
  await finger.lift();
}
