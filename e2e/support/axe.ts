import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Each entry is a rule id and the markup that breaks it. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  // The default mode opens an extra page per call to support iframes, and Padak has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}
