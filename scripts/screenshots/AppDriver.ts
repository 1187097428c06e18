import type { Locator, Page } from '@playwright/test';
import type { SwitchName } from '../../app/dev/previewSwitches';

type AccessibleName = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

const SCROLL_FRACTION = 0.55;

/** Operates one preview device by accessible names. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly onState: (page: Page, stateName: string) => Promise<void>,
  ) {}

  /** Returns the last match, which is in the open sheet if there is one. */
  getControl(name: AccessibleName, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async pressButtons(...names: AccessibleName[]): Promise<void> {
    for (const name of names) await this.getControl(name).click();
  }

  async pressControl(role: Role, name: AccessibleName): Promise<void> {
    await this.getControl(name, role).click();
  }

  async fillFields(textsByLabel: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(textsByLabel))
      await this.getControl(label, 'textbox').fill(text);
  }

  async pickFile(buttonName: AccessibleName, name: string, text: string): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons(buttonName),
    ]);
    await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
  }

  async setSwitch(name: SwitchName, isOn: boolean): Promise<void> {
    await this.page.evaluate(([key, value]) => sessionStorage.setItem(key, value), [
      name,
      String(isOn),
    ] as const);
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
