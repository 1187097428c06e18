import { availableParallelism } from 'node:os';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { getChromiumLaunchOptions } from './browser/getChromiumLaunchOptions';
import { startPreviewBuild } from './browser/startPreviewBuild';
import { resolvePathArgument } from './resolvePathArgument';
import { DEVICE_PROFILES, type DeviceProfile } from './screenshots/deviceProfiles';
import { runScenario, type Scenario } from './screenshots/runScenario';
import { SCENARIOS } from './screenshots/scenarios';

const USAGE = `Usage: npm run capture-screenshots -- OUTPUT_DIRECTORY [FILTER...]
A FILTER is a substring of PROFILE/SCENARIO, such as "small-dark/" or "/live-entry".`;

/** Covers scrolling, the second layout pass of a chart and a screen's secondary queries. */
const RENDER_DELAY_MS = 150;

interface Job {
  name: string;
  profile: DeviceProfile;
  scenario: Scenario;
}

function listJobs(filters: string[]): Job[] {
  return DEVICE_PROFILES.flatMap((profile) =>
    SCENARIOS.filter((scenario) => profile.includesAllScenarios || scenario.isPrimary).map(
      (scenario) => ({ name: `${profile.name}/${scenario.name}`, profile, scenario }),
    ),
  ).filter(({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)));
}

async function runJob(
  { name, profile, scenario }: Job,
  browser: Browser,
  previewUrl: string,
  outputDirectory: string,
): Promise<void> {
  let screenshotCount = 0;
  try {
    await runScenario(scenario, {
      browser,
      previewUrl,
      profile,
      async onState(page, stateName) {
        screenshotCount += 1;
        const fileName = `${name}-${String(screenshotCount).padStart(2, '0')}-${stateName}.png`;
        await page.waitForTimeout(RENDER_DELAY_MS);
        await page.screenshot({
          path: path.join(outputDirectory, fileName),
          animations: 'disabled',
        });
      },
    });
    console.log(`${name}: ${screenshotCount} screenshots`);
  } catch (error) {
    console.error(`${name} failed after ${screenshotCount} screenshots: ${String(error)}`);
    process.exitCode = 1;
  }
}

async function captureScreenshots(outputDirectory: string, jobs: Job[]): Promise<void> {
  const preview = await startPreviewBuild();
  const queue = [...jobs];

  async function runWorker(): Promise<void> {
    const browser = await chromium.launch(getChromiumLaunchOptions());
    for (let job = queue.shift(); job; job = queue.shift())
      await runJob(job, browser, preview.url, outputDirectory);
    await browser.close();
  }

  try {
    await Promise.all(
      Array.from({ length: Math.min(availableParallelism(), jobs.length) }, runWorker),
    );
  } finally {
    await preview.stop();
  }
}

const [outputDirectory, ...filters] = process.argv.slice(2);
const jobs = listJobs(filters);
if (outputDirectory && jobs.length > 0) {
  void captureScreenshots(resolvePathArgument(outputDirectory), jobs);
} else {
  console.error(outputDirectory ? `No scenario matches ${filters.join(', ')}\n${USAGE}` : USAGE);
  process.exitCode = 2;
}
