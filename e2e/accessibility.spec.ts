import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { PHONE_PROFILE } from '../scripts/screenshots/deviceProfiles';
import { runScenario } from '../scripts/screenshots/runScenario';
import { SCENARIOS } from '../scripts/screenshots/scenarios';

const RULE_TAGS = [
  'cat.name-role-value',
  'cat.aria',
  'cat.forms',
  'cat.text-alternatives',
  'cat.color',
];

const BACKGROUND_COLORS = { light: 'rgb(242, 245, 249)', dark: 'rgb(7, 15, 29)' };

async function listViolations(page) {
  // Legacy mode analyzes in the same page, instead of opening another for each call.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .withTags(RULE_TAGS)
    .disableRules('color-contrast-enhanced')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

test.describe.configure({ mode: 'parallel' });

for (const scenario of SCENARIOS.filter(
  ({ isPrimary }) => isPrimary || process.env.AXE_ALL_SCENARIOS,
)) {
  test(`the ${scenario.name} screens have names, roles and contrast in both themes`, ({
    browser,
    baseURL,
  }) =>
    runScenario(scenario, {
      browser,
      previewUrl: baseURL,
      profile: PHONE_PROFILE,
      async onState(page, stateName) {
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await expect(page.locator('#root > div')).toHaveCSS(
            'background-color',
            BACKGROUND_COLORS[colorScheme],
          );
          expect.soft(await listViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
        }
      },
    }));
}
