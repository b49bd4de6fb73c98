import type { Locator, Page } from 'playwright-core';

const LONG_PRESS_WAIT_MS = 350;
const MOVE_STEP_COUNT = 8;

interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Long-presses `source` with a real touch, and returns the finger. */
export async function liftWithTouch(page: Page, source: Locator) {
  const session = await page.context().newCDPSession(page);
  await source.tap({ trial: true });
  let position = await getCenter(source);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [position] });
  await page.waitForTimeout(LONG_PRESS_WAIT_MS);
  await page.getByTestId('lifted-breaker').waitFor();

  return {
    async moveTo(target: Point) {
      for (let stepIndex = 1; stepIndex <= MOVE_STEP_COUNT; stepIndex += 1) {
        const fraction = stepIndex / MOVE_STEP_COUNT;
        const point = {
          x: position.x + (target.x - position.x) * fraction,
          y: position.y + (target.y - position.y) * fraction,
        };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
      position = target;
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await page.getByTestId('lifted-breaker').waitFor({ state: 'detached' });
    },
  };
}
