import path from 'node:path';
import type { Page } from '@playwright/test';

/** Longer than a sheet's or a progress ring's animation. */
const ANIMATION_DELAY_MS = 450;
const MAX_PAGE_COUNT = 6;

/** Runs in the page. Scrolls the visible lists by `pageCount` of their height, and returns whether any moved. */
function scrollVisibleLists(pageCount: number): boolean {
  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  let hasMoved = false;
  for (const element of root.querySelectorAll('div')) {
    if (
      element.scrollHeight > element.clientHeight &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden="true"]')
    ) {
      const previousOffset = element.scrollTop;
      element.scrollTop += element.clientHeight * pageCount;
      hasMoved ||= element.scrollTop !== previousOffset;
    }
  }
  return hasMoved;
}

export class ScreenshotWriter {
  constructor(
    private readonly page: Page,
    private readonly outputDirectory: string,
  ) {}

  async captureScreen(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DELAY_MS);
    await this.writeImage(name);
  }

  /** Writes `name`, `name-2` and so on while scrolling down, then scrolls back to the top. */
  async capturePages(
    name: string,
    maxPageCount = MAX_PAGE_COUNT,
  ): Promise<void> {
    await this.page.evaluate(scrollVisibleLists, -Number.MAX_SAFE_INTEGER);
    await this.captureScreen(name);
    for (let pageNumber = 2; pageNumber <= maxPageCount; pageNumber += 1) {
      if (!(await this.page.evaluate(scrollVisibleLists, 0.95))) {
        break;
      }
      await this.writeImage(`${name}-${pageNumber}`);
    }
    await this.page.evaluate(scrollVisibleLists, -maxPageCount);
  }

  /**
   * Captures the frame `elapsedMs` after `runAction`, whatever the machine's load.
   * Requires `page.clock.install()` before the launch.
   */
  async captureFrame(
    name: string,
    elapsedMs: number,
    runAction: () => Promise<void>,
  ): Promise<void> {
    const { clock } = this.page;
    await clock.pauseAt((await this.page.evaluate(() => Date.now())) + 10_000);
    await runAction();
    await clock.runFor(elapsedMs);
    await this.captureScreen(name);
    await clock.resume();
  }

  private async writeImage(name: string): Promise<void> {
    await this.page.screenshot({
      path: path.join(this.outputDirectory, `${name}.png`),
      caret: 'initial',
    });
  }
}
