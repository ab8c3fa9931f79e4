import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { emptyGroup, rosterGroup, twoTeamGroup } from './support/groups';

test('the weekly routine: mark two players away, apply, then place a latecomer', async ({ device }) => {
  await device.signIn(rosterGroup);

  await device.pressButton('Make teams for Quiz night');
  await device.pressButton(/24 of 24 playing/);
  await device.getByRole('checkbox', 'Ben Turner').click();
  await device.getByRole('checkbox', 'Dev Patel').click();
  await device.pressButton('Done');
  await expect(device.getByText('2 teams of 6, 2 teams of 5')).toBeVisible();
  await device.pressButton('Apply');
  await expect(device.getByRole('tab', 'Teams 4')).toHaveAttribute('aria-selected', 'true');

  await device.selectTab('Players');
  await device.getByRole('switch', 'Ben Turner active').click();
  await device.selectTab('Teams');
  await device.pressButton('Add to teams');

  await expect(device.getByRole('button', /6 players, .*Ben Turner/)).toBeVisible();
  await expect(device.getByRole('button', /, 5 players, /)).toHaveCount(1);
});

test('twenty fast taps on a badge give twenty points', async ({ device }) => {
  await device.openSeededGroup(twoTeamGroup);

  await device.getByRole('button', 'Add a point to Red').click({ clickCount: 20 });

  await device.pressButton(/^Red, 20 points/);
  await expect(device.getByRole('group', /^\+1, .* total 20$/)).toBeVisible();
});

test('a double tap on Done does not reach the Apply button that replaces it', async ({ device }) => {
  await device.signIn(rosterGroup);
  await device.pressButton('Make teams for Quiz night');
  await device.pressButton(/24 of 24 playing/);

  await device.getByRole('button', 'Done').dblclick();
  await device.pressButton('Close');

  await expect(device.getCard('Quiz night')).toContainText('0 teams');
});

test('a Classroom course of more than one page is imported through the server', async ({ device }) => {
  await device.openSeededGroup(emptyGroup);

  await device.openImportSource('Google Classroom');
  await device.pressButton('Connect account');
  await device.pressButton('Year 8 Science');
  await device.pressButton('Select all');
  await device.pressButton('Add 34 players');

  await expect(device.getByText('34 players added, 0 skipped')).toBeVisible();
});

test('contacts appear on return from the system settings', async ({ device, page }) => {
  await device.openSeededGroup(emptyGroup);
  await device.configureStandIn('contactsAccess', 'denied');
  await device.openImportSource('Contacts');
  page.once('dialog', (systemSettings) => systemSettings.accept());

  await device.pressButton('Open settings');

  await expect(device.getByRole('checkbox', 'Aisha Abara')).toBeVisible();
});

for (const format of ['XLSX', 'XLS', 'CSV']) {
  test(`an export as ${format} imports again with the same names`, async ({ device }) => {
    const names = ['<b>Ann</b>', '=1+1', 'a/b', 'Zoë'];
    await device.signIn({ name: 'Source', teams: [{ members: names }] }, emptyGroup);
    await device.getCard('Source').click();
    await device.pressButton('Export');
    await device.selectOption(new RegExp(`${format}\\b`));
    const download = await device.shareExport();
    await device.pressButton('Close');
    await device.pressButton('Back');
    await device.getCard(emptyGroup.name).click();

    await device.pickRoster({
      name: download.suggestedFilename(),
      mimeType: 'application/octet-stream',
      buffer: await readFile(await download.path()),
    });
    await device.pressButton('Add 4 players');

    await expect(device.getByRole('button', /^Edit /)).toContainText(names);
  });
}

test.describe('on a Spanish device', () => {
  test.use({ locale: 'es-ES' });

  test('the app is in Spanish', async ({ device }) => {
    await device.launchApp();

    await device.submitSignInForm();

    await expect(device.getByRole('heading', 'Aún no hay grupos')).toBeVisible();
  });
});
