import type { CDPSession, Locator, Page } from '@playwright/test';
import { interpolateNumber } from '../../src/domain/numbers';

/** Viewport coordinates in CSS pixels. */
interface Point {
  x: number;
  y: number;
}

interface TouchInput {
  type: 'touchStart' | 'touchMove' | 'touchEnd';
  touchPoints: Point[];
}

const DRAG_STEP_COUNT = 8;
const TOUCH_END: TouchInput = { type: 'touchEnd', touchPoints: [] };
const sessionsByPage = new WeakMap<Page, CDPSession>();

/** Sends `inputs` without a round trip between them, so that machine load cannot split a gesture. */
async function dispatchTouches(
  page: Page,
  ...inputs: TouchInput[]
): Promise<void> {
  const session =
    sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await Promise.all(
    inputs.map(input => session.send('Input.dispatchTouchEvent', input)),
  );
}

function createTouchStart(point: Point): TouchInput {
  return { type: 'touchStart', touchPoints: [point] };
}

/** Waits until `target` is visible and has stopped moving. */
export async function getCenter(target: Locator): Promise<Point> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`target must be visible, received ${target}`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Taps each of `points` in immediate succession. */
export function tapAt(page: Page, ...points: Point[]): Promise<void> {
  return dispatchTouches(
    page,
    ...points.flatMap(point => [createTouchStart(point), TOUCH_END]),
  );
}

export async function doubleTap(
  target: Locator,
  repeatCount = 1,
): Promise<void> {
  const center = await getCenter(target);
  for (let index = 0; index < repeatCount; index += 1) {
    await tapAt(target.page(), center, center);
  }
}

export async function dragTouch(
  page: Page,
  start: Point,
  end: Point,
): Promise<void> {
  await dispatchTouches(page, createTouchStart(start));
  // Each move is awaited, because Chromium coalesces the moves of one frame.
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const x = interpolateNumber(start.x, end.x, step / DRAG_STEP_COUNT);
    const y = interpolateNumber(start.y, end.y, step / DRAG_STEP_COUNT);
    await dispatchTouches(page, { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await dispatchTouches(page, TOUCH_END);
}

/** Swipes through the centre of `target`. A negative `distancePx` swipes up. */
export async function swipeDown(
  target: Locator,
  distancePx = 160,
): Promise<void> {
  const { x, y } = await getCenter(target);
  await dragTouch(
    target.page(),
    { x, y: y - distancePx / 2 },
    { x, y: y + distancePx / 2 },
  );
}

/** Holds a touch on `target` until the promise of `waitForRelease` settles. */
export async function holdTouch(
  target: Locator,
  waitForRelease: () => Promise<unknown>,
): Promise<void> {
  const page = target.page();
  await dispatchTouches(page, createTouchStart(await getCenter(target)));
  try {
    await waitForRelease();
  } finally {
    await dispatchTouches(page, TOUCH_END);
  }
}
