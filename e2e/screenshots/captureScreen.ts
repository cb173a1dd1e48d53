import AxeBuilder from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';

const OUTPUT_DIRECTORY = `${__dirname}/../../output/screenshots`;

const SMALL_VIEWPORT = {width: 320, height: 568};
const DEFAULT_VIEWPORT = {width: 390, height: 844};

/** Virtualized lists measure and lay out over several frames after a resize or a scroll. */
const LAYOUT_DELAY_MS = 150;

async function expectNoAccessibilityViolations(page: Page, name: string) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A phone scrolls by touch; this rule is about keyboard focus in a browser.
    .disableRules('scrollable-region-focusable')
    // react-native-web removes the dialog role from a modal that another one covers.
    .exclude('[aria-modal]:not([role])')
    .analyze();
  const findings = violations.flatMap(({id, nodes}) =>
    nodes.map(
      node => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`,
    ),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

/**
 * Saves `<name>.<scheme>.<width>.png` in both schemes and sizes, and checks accessibility.
 * `prepareVariant` runs before each screenshot, for state that a resize or a timeout changes.
 */
export async function captureScreen(
  page: Page,
  name: string,
  prepareVariant?: () => Promise<unknown>,
): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    for (const viewport of [SMALL_VIEWPORT, DEFAULT_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await prepareVariant?.();
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.${viewport.width}.png`,
      });
    }
    await expectNoAccessibilityViolations(page, `${name} (${colorScheme})`);
  }
}

/** Captures the screen with `element` scrolled to its center at each size. */
export function captureScreenAt(element: Locator, name: string): Promise<void> {
  const page = element.page();
  return captureScreen(page, name, async () => {
    await element.evaluate(node => node.scrollIntoView({block: 'center'}));
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  });
}
