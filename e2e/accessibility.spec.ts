import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { PHONE_PROFILE } from '../scripts/screenshots/deviceProfiles';
import { runScenario } from '../scripts/screenshots/runScenario';
import { SCENARIOS } from '../scripts/screenshots/scenarios';

const NAME_AND_ROLE_TAGS = [
  'cat.name-role-value',
  'cat.aria',
  'cat.forms',
  'cat.text-alternatives',
];

// Names and roles do not depend on the theme, so they are checked once.
const THEME_CHECKS = [
  { colorScheme: 'dark', background: 'rgb(7, 15, 29)', tags: ['cat.color'] },
  {
    colorScheme: 'light',
    background: 'rgb(242, 245, 249)',
    tags: ['cat.color', ...NAME_AND_ROLE_TAGS],
  },
];

async function listViolations(page, tags) {
  // Legacy mode analyzes in the same page, instead of opening another for each call.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    .withTags(tags)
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
        for (const { colorScheme, background, tags } of THEME_CHECKS) {
          await page.emulateMedia({ colorScheme });
          await expect(page.locator('#root > div')).toHaveCSS('background-color', background);
          expect.soft(await listViolations(page, tags), `${stateName}, ${colorScheme}`).toEqual([]);
        }
      },
    }));
}
