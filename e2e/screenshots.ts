import kebabCase from 'lodash/kebabCase';

import { sceneSequences } from './scenes';
import { test } from './support/fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_MS = 400;

// The default size comes last, because the sequence continues at the size that is left.
const viewports = {
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  phone: { width: 390, height: 844 },
};

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 600_000 });

for (const [sequenceName, runSequence] of Object.entries(sceneSequences)) {
  test(`captures the ${sequenceName} screens`, async ({ device, page }) => {
    await runSequence(device, async (sceneName) => {
      for (const [viewportName, viewport] of Object.entries(viewports)) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${viewportName}-${colorScheme}/${kebabCase(`${sequenceName} ${sceneName}`)}.png`,
          });
        }
      }
    });
  });
}
