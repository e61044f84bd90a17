import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function checkAccessibility(page: Page, sceneName: string) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .include('#app')
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // Concerns scrolling a browser region by keyboard. A phone's screen reader scrolls by gesture.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
  expect.soft(findings, `axe violations in scene ${sceneName}`).toEqual([]);
}
