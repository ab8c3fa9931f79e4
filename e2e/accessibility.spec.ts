import { AxeBuilder } from '@axe-core/playwright';

import { sceneSequences } from './scenes';
import { expect, test } from './support/fixtures';

const SETTLE_MS = 300;

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 300_000 });

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [sequenceName, runSequence] of Object.entries(sceneSequences)) {
  test(`axe finds no serious violation on the ${sequenceName} screens`, async ({ device, page }) => {
    await runSequence(device, async (sceneName) => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        expect.soft(await listSeriousViolations(page), `${sceneName}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
