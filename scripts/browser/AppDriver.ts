import type { Locator, Page } from '@playwright/test';
import type { SwitchName } from '../../app/dev/previewSwitches';

type AccessibleName = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Operates one preview device by accessible names. */
export class AppDriver {
  constructor(readonly page: Page) {}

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
}
