import type { Page } from '@playwright/test';
import { AppDriver } from '../browser/AppDriver';

export type StateListener = (page: Page, stateName: string) => Promise<void>;

const SCROLL_FRACTION = 0.55;

/** Also reports named states, for a screenshot or an accessibility check. */
export class ScenarioDriver extends AppDriver {
  constructor(
    page: Page,
    private readonly onState: StateListener,
  ) {
    super(page);
  }

  /** Reports the state to `onState` once `expectedText` is visible and the fonts are loaded. */
  async captureState(stateName: string, expectedText?: string): Promise<void> {
    if (expectedText)
      await this.page.getByText(expectedText).filter({ visible: true }).last().waitFor();
    await this.page.evaluate(() => document.fonts.ready);
    await this.onState(this.page, stateName);
  }

  /** Scrolls down `pageCount` times by about one page of content, and reports each position. */
  async captureScrolledStates(stateName: string, pageCount: number): Promise<void> {
    const { width, height } = await this.page.evaluate(() => ({
      width: innerWidth,
      height: innerHeight,
    }));
    await this.page.mouse.move(width / 2, height * 0.6);
    for (let index = 1; index <= pageCount; index += 1) {
      await this.page.mouse.wheel(0, height * SCROLL_FRACTION);
      await this.onState(this.page, `${stateName}-scrolled-${index}`);
    }
  }
}
