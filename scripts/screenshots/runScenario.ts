import type { Browser } from '@playwright/test';
import type { DeviceProfile } from './deviceProfiles';
import { ScenarioDriver, type StateListener } from './ScenarioDriver';

const ACTION_TIMEOUT_MS = 20_000;

export interface Scenario {
  name: string;
  /** A name from app/dev/fixtures/openFixtureConnection.ts. */
  fixture: string;
  /** The primary scenarios together visit every screen. The others add sheets and rarer states. */
  isPrimary?: boolean;
  /** The device's locale, which selects the language of statistics. */
  locale?: string;
  /** `openDevice` starts a second device on the same fake server. */
  runSteps: (
    app: ScenarioDriver,
    openDevice: (fixture: string) => Promise<ScenarioDriver>,
  ) => Promise<void>;
}

interface RunOptions {
  browser: Browser;
  previewUrl: string;
  profile: DeviceProfile;
  onState: StateListener;
}

/** Runs `scenario` in a browser context of its own. */
export async function runScenario(
  scenario: Scenario,
  { browser, previewUrl, profile, onState }: RunOptions,
): Promise<void> {
  const { viewport, colorScheme, insets, fontScale } = profile;
  const context = await browser.newContext({
    viewport,
    colorScheme,
    locale: scenario.locale ?? 'en-US',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  async function openDevice(fixture: string): Promise<ScenarioDriver> {
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto(`${previewUrl}?frameless&fixture=${fixture}&fontScale=${fontScale}`);
    return new ScenarioDriver(page, onState);
  }

  try {
    await scenario.runSteps(await openDevice(scenario.fixture), openDevice);
  } finally {
    await context.close();
  }
}
