const STEP_COUNT = 12;

/** Drags one touch point for each { x, y, dx?, dy? }. Playwright's own touch API only taps. */
export async function dispatchDrag(page, touches) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: touches.map(({ x, y, dx = 0, dy = 0 }, id) => ({
        id,
        x: x + dx * fraction,
        y: y + dy * fraction,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
