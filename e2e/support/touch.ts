const STEPS = 8;
/** Long enough that the last step is not taken for the slip of a lifting finger. */
const REST_MS = 150;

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
    async lift() {
      await send('touchEnd', []);
      await session.detach();
    },
  };
}

/** Drags between two points of the viewport. `holdMs` is a long press before the finger moves. */
export async function drag(page, from, to, { holdMs = 0 } = {}) {
  const finger = await press(page, from);
  await page.waitForTimeout(holdMs);
  await finger.moveTo(to);
  await page.waitForTimeout(REST_MS);
  await finger.lift();
}
